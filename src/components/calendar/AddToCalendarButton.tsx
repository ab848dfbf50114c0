import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import type { OccurrenceDto, PlanDetailDto } from '@/store/api/api.generated';
import { radii, sizes } from '@/theme';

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
  const [isOpen, setIsOpen] = useState(false);
  const isEnabled = plan !== undefined && (occurrence !== null || plan.openingHours.length > 0);

  function closeSheet(): void {
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon="calendar-outline"
        aria-label={t('calendar.add.title')}
        disabled={!isEnabled}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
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

const styles = StyleSheet.create({
  button: { width: sizes.button, height: sizes.button, borderRadius: radii.button },
});
