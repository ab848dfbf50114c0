import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useActiveFilters } from '@/hooks/filters/useActiveFilters';

import { FiltersSheet } from './FiltersSheet';

interface FiltersButtonProps {
  isFloating?: boolean;
}

/** Opens the Filters sheet, and shows how many of the sheet's filters are set. */
export function FiltersButton({ isFloating }: FiltersButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = useActiveFilters(['search', 'area']).length;

  return (
    <>
      <IconButton
        icon="options-outline"
        variant={isFloating ? 'floating' : 'outlined'}
        aria-label={
          filterCount === 0 ? t('filters.title') : t('filters.activeCount', { count: filterCount })
        }
        badgeCount={filterCount}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <FiltersSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
