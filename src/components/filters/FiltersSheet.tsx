import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Switch } from '@/components/ui/Switch';
import { TextButton } from '@/components/ui/TextButton';
import { useFiltersDraft } from '@/hooks/filters/useFiltersDraft';
import type { PlanCategory } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { EMPTY_SHEET_FILTERS } from '@/utils/filters/planFilters';

import { CategoryGrid } from './CategoryGrid';
import { DateRangeFilter } from './DateRangeFilter';
import { PriceFilter } from './PriceFilter';

interface FiltersSheetProps {
  onClose: () => void;
}

/** Mount it for each opening, so that the draft starts from the applied filters. */
export function FiltersSheet({ onClose }: FiltersSheetProps): ReactElement {
  const { t } = useTranslation();
  const { draft, planCount, changeDraft, applyDraft } = useFiltersDraft();

  function toggleCategory(category: PlanCategory): void {
    const otherCategories = draft.categories.filter((other) => other !== category);
    const isSelected = draft.categories.includes(category);
    changeDraft({ categories: isSelected ? otherCategories : [...otherCategories, category] });
  }

  function getApplyLabel(): string {
    if (planCount === undefined) return t('filters.showPlans');
    return planCount === 0
      ? t('filters.noMatches')
      : t('filters.showPlanCount', { count: planCount });
  }

  function handleApply(): void {
    applyDraft();
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('filters.title')}
      headerAction={
        <TextButton label={t('filters.reset')} onPress={() => changeDraft(EMPTY_SHEET_FILTERS)} />
      }
      footer={<Button label={getApplyLabel()} onPress={handleApply} />}
    >
      <PriceFilter price={draft.price} onChange={(price) => changeDraft({ price })} />
      <View style={styles.categorySection}>
        <SectionHeader title={t('filters.category')} />
        <CategoryGrid
          role="checkbox"
          selectedCategories={draft.categories}
          onPress={toggleCategory}
        />
      </View>
      <DateRangeFilter filters={draft} onChange={changeDraft} />
      <SectionHeader
        title={t('filters.openNow')}
        trailing={
          <Switch
            aria-label={t('filters.openNow')}
            isOn={draft.isOpenNow}
            onChange={(isOpenNow) => changeDraft({ isOpenNow })}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  categorySection: { gap: spacing.sm, marginTop: -spacing.xs },
});
