import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getAreaName } from '@/constants/areas';
import { useAppliedFilters } from '@/hooks/filters/useAppliedFilters';
import type { AreaId } from '@/store/api/api.generated';
import { radii, sizes, spacing, type Theme, useStyles } from '@/theme';

import { AreaSheet } from './AreaSheet';

export function AreaSelector({ onAreaSelect }: { onAreaSelect: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { filters, changeFilters } = useAppliedFilters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = filters.area ? getAreaName(filters.area) : t('map.areas.wholeCity');

  function selectArea(area: AreaId | null): void {
    setIsSheetOpen(false);
    changeFilters({ area });
    onAreaSelect();
  }

  return (
    <>
      <Touchable
        aria-label={t('map.areas.button', { name })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.selector}
      >
        <Icon name="location" size={18} color="primary" />
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isSheetOpen && <AreaSheet onSelect={selectArea} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    selector: {
      ...shadows.floating,
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    name: { flex: 1 },
  });
