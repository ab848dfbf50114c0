import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow, fieldRowStyles } from '@/components/editor/FieldRow';
import { PlanTextField } from '@/components/editor/PlanTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePlanField } from '@/hooks/editor/usePlanField';
import type { PlanForm } from '@/utils/editor/planForm';
import { PRICE_TYPES, type PriceType } from '@/utils/editor/priceRules';

const AMOUNT_PROPS = { suffix: '€', inputMode: 'decimal', style: fieldRowStyles.field } as const;

export function PriceFields(): ReactElement {
  const { t } = useTranslation();
  const { clearErrors, control, getFieldState, trigger } = useFormContext<PlanForm>();
  const { value: priceType, setValue: setPriceType } = usePlanField('priceType');
  const priceMin = useWatch({ control, name: 'priceMin' });
  const isRange = priceType === 'range';

  // A change to priceMin can resolve the error of priceMax.
  useEffect(() => {
    if (getFieldState('priceMax').invalid) void trigger('priceMax');
  }, [priceMin, getFieldState, trigger]);

  function changePriceType(newPriceType: PriceType): void {
    setPriceType(newPriceType);
    clearErrors(['priceMin', 'priceMax']);
  }

  return (
    <>
      <SegmentedControl
        aria-label={t('editor.fields.priceMin')}
        options={PRICE_TYPES.map((value) => ({ value, label: t(`editor.price.types.${value}`) }))}
        value={priceType}
        onChange={changePriceType}
      />
      {priceType !== 'free' && (
        <FieldRow>
          <PlanTextField
            {...AMOUNT_PROPS}
            name="priceMin"
            label={t(isRange ? 'editor.price.from' : 'editor.price.amount')}
          />
          {isRange && (
            <PlanTextField {...AMOUNT_PROPS} name="priceMax" label={t('editor.price.to')} />
          )}
        </FieldRow>
      )}
    </>
  );
}
