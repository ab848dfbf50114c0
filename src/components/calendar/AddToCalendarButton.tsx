import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import type { OccurrenceDto, PlanDetailDto } from '@/store/api/api.generated';
import { radii, sizes, useStyles, type Theme } from '@/theme';

import { OccurrenceTargets } from './OccurrenceTargets';
import { VenueVisitForm } from './VenueVisitForm';

interface AddToCalendarButtonProps {
  /** Undefined until the detail has loaded. */
  plan: PlanDetailDto | undefined;
  /** Null for a venue, and when the selected date has ended. */
  occurrence: OccurrenceDto | null;
}

export function AddToCalendarButton({ plan, occurrence }: AddToCalendarButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const isEnabled = plan !== undefined && (occurrence !== null || plan.openingHours.length > 0);

  function closeSheet(): void {
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t('calendar.add.title')}
        disabled={!isEnabled}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="calendar-outline" />
      </Touchable>
      {isEnabled && (
        <Sheet isOpen={isOpen} onClose={closeSheet} title={t('calendar.add.title')}>
          {occurrence ? (
            <OccurrenceTargets plan={plan} occurrence={occurrence} onDone={closeSheet} />
          ) : (
            <VenueVisitForm plan={plan} onDone={closeSheet} />
          )}
        </Sheet>
      )}
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      width: sizes.button,
      minWidth: sizes.touchTarget,
      flexShrink: 1,
      height: sizes.button,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.button,
    },
  });
