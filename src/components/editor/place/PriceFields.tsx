import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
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
  const { clearErrors } = useFormContext<PlanForm>();
  const { value: priceType, setValue: setPriceType } = usePlanField('priceType');
  const isRange = priceType === 'range';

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
            // The error of priceMax can depend on this amount.
            onChange={() => clearErrors('priceMax')}
          />
          {isRange && (
            <PlanTextField {...AMOUNT_PROPS} name="priceMax" label={t('editor.price.to')} />
          )}
        </FieldRow>
      )}
    </>
  );
}
