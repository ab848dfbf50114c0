import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useAppliedFilters } from '@/hooks/filters/useAppliedFilters';
import { useNearMeFilter } from '@/hooks/filters/useNearMeFilter';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import type { IconName } from '@/theme';

const DATE_CHIPS = [
  { datePreset: 'today', icon: 'sunny' },
  { datePreset: 'weekend', icon: 'calendar-clear' },
] as const;

interface QuickFilterChipsProps {
  /** Over the map, chips have a shadow and no icon. */
  isFloating?: boolean;
}

/** The Today, Weekend and Near me chips, for a `ChipRow`. */
export function QuickFilterChips({ isFloating }: QuickFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { filters, changeFilters } = useAppliedFilters();
  const nearMe = useNearMeFilter();
  const isNarrowWindow = useIsNarrowWindow();

  function getChipIcon(
    icon: 'sunny' | 'calendar-clear' | 'navigate',
    isSelected: boolean,
  ): IconName | undefined {
    if (isFloating || isNarrowWindow) return undefined;
    return isSelected ? icon : `${icon}-outline`;
  }

  return (
    <>
      {DATE_CHIPS.map(({ datePreset, icon }) => {
        const isSelected = filters.datePreset === datePreset;
        return (
          <Chip
            key={datePreset}
            label={t(`filters.datePresets.${datePreset}`)}
            icon={getChipIcon(icon, isSelected)}
            isSelected={isSelected}
            isFloating={isFloating}
            onPress={() => changeFilters({ datePreset: isSelected ? null : datePreset })}
          />
        );
      })}
      {nearMe.isAvailable && (
        <Chip
          label={t('filters.nearMe')}
          icon={getChipIcon('navigate', nearMe.isActive)}
          isSelected={nearMe.isActive}
          isLoading={nearMe.isLocating}
          isFloating={isFloating}
          onPress={() => void nearMe.toggleNearMe()}
        />
      )}
    </>
  );
}
