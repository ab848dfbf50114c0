import { useEffect, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlanCard } from '@/components/plan/PlanCard';
import { PlanDetailPreview } from '@/components/plan/PlanDetailPreview';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useNow } from '@/hooks/time/useNow';
import type { UserDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { buildPreview } from '@/utils/editor/buildPreview';
import type { PlanFieldName } from '@/utils/editor/planFields';
import type { PlanForm } from '@/utils/editor/planForm';

import { ErrorSummary } from './ErrorSummary';

interface PreviewStepProps {
  creator: UserDto;
  onFocusField: (name: PlanFieldName) => void;
}

export function PreviewStep({ creator, onFocusField }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { control, trigger } = useFormContext<PlanForm>();
  const { errors } = useFormState({ control });
  const values = useWatch({ control, compute: (formValues: PlanForm) => ({ ...formValues }) });
  const plan = buildPreview(values, creator, now);

  useEffect(() => {
    void trigger();
  }, [trigger]);

  return (
    <>
      <ErrorSummary errors={errors} onFocusField={onFocusField} />
      {plan && (
        <>
          <SectionHeader title={t('editor.preview.card')} />
          <PlanCard plan={plan} isPreview />
          <SectionHeader title={t('editor.preview.detail')} style={styles.detailHeader} />
          <PlanDetailPreview plan={plan} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  detailHeader: { marginTop: spacing.sm },
});
