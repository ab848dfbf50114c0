import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StateView } from '@/components/feedback/StateView';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { LIMITS } from '@/constants/contract.generated';
import { usePlanField } from '@/hooks/editor/usePlanField';
import { showToast } from '@/services/toast';
import type { OccurrenceInputDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { mergeOccurrences, omitOccurrences } from '@/utils/editor/draftOccurrences';
import { createOccurrenceValues } from '@/utils/editor/occurrenceForm';
import type { PlanForm } from '@/utils/editor/planForm';

import { OccurrenceEditor } from './OccurrenceEditor';
import { OccurrenceList } from './OccurrenceList';

export function OccurrencesField(): ReactElement {
  const { t } = useTranslation();
  const { getValues } = useFormContext<PlanForm>();
  const { value: occurrences, error, setValue, anchorRef } = usePlanField('occurrences');
  // The sheet adds dates unless it has an `occurrence` to change.
  const [sheet, setSheet] = useState<{ occurrence?: OccurrenceInputDto } | null>(null);
  const otherOccurrences = sheet?.occurrence
    ? omitOccurrences(occurrences, [sheet.occurrence])
    : occurrences;

  function openEmptySheet(): void {
    const limit = LIMITS.occurrencesPerPlan;
    if (occurrences.length < limit) setSheet({});
    else showToast({ tone: 'error', message: t('editor.dates.limit', { limit }) });
  }

  function saveOccurrences(newOccurrences: OccurrenceInputDto[]): void {
    setValue(mergeOccurrences(otherOccurrences, newOccurrences));
    setSheet(null);
  }

  function removeOccurrences(removedOccurrences: OccurrenceInputDto[]): void {
    setValue(omitOccurrences(occurrences, removedOccurrences));
    showToast({
      message: t('editor.dates.removed', { count: removedOccurrences.length }),
      action: {
        label: t('common.undo'),
        onPress: () => setValue(mergeOccurrences(getValues('occurrences'), removedOccurrences)),
      },
    });
  }

  return (
    <View ref={anchorRef} style={styles.field}>
      {occurrences.length === 0 ? (
        <Card>
          <StateView
            icon="calendar-outline"
            title={t('editor.dates.emptyTitle')}
            message={t('editor.dates.emptyMessage')}
            action={{ label: t('editor.dates.add'), onPress: openEmptySheet }}
            isCompact
          />
        </Card>
      ) : (
        <>
          <OccurrenceList
            occurrences={occurrences}
            onEdit={(occurrence) => setSheet({ occurrence })}
            onRemove={removeOccurrences}
          />
          <Button
            label={t('editor.dates.add')}
            icon="add"
            iconColor="primary"
            variant="secondary"
            onPress={openEmptySheet}
          />
        </>
      )}
      <FieldError message={error} />
      {sheet && (
        <FormSheet
          title={t(sheet.occurrence ? 'editor.dates.change' : 'editor.dates.add')}
          onClose={() => setSheet(null)}
          renderForm={(onDirtyChange) => (
            <OccurrenceEditor
              defaultValues={createOccurrenceValues(otherOccurrences, sheet.occurrence)}
              onDirtyChange={onDirtyChange}
              onSubmit={saveOccurrences}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
