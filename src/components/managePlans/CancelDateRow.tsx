import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useNow } from '@/hooks/time/useNow';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useLanguage } from '@/i18n/useLanguage';
import { showResultToast } from '@/services/resultToast';
import type { OccurrenceDetailDto } from '@/store/api/api.generated';
import { useCancelOccurrenceMutation } from '@/store/api/editorApi';
import {
  formatOccurrenceDays,
  formatOccurrenceSpan,
  formatOccurrenceTimes,
} from '@/utils/plans/formatOccurrenceSpan';

interface CancelDateRowProps {
  planId: string;
  occurrence: OccurrenceDetailDto;
}

export function CancelDateRow({ planId, occurrence }: CancelDateRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const confirm = useConfirm();
  const [cancelOccurrence, { isLoading, isSuccess }] = useCancelOccurrenceMutation();
  const date = formatOccurrenceSpan(occurrence, now, language);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('managePlans.cancelDate.title'),
      message: t('managePlans.cancelDate.message', { date }),
      confirmLabel: t('managePlans.cancelDate.confirm'),
      cancelLabel: t('managePlans.cancelDate.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await cancelOccurrence({ id: planId, occurrenceId: occurrence.id });
    showResultToast(result, t('managePlans.cancelDate.success'));
  }

  return (
    <ListGroup>
      <ListRow
        title={formatOccurrenceDays(occurrence, now, language)}
        subtitle={formatOccurrenceTimes(occurrence, language)}
        trailing={
          <TextButton
            color="critical"
            label={t('common.cancel')}
            aria-label={t('managePlans.cancelDate.rowLabel', { date })}
            disabled={isLoading || isSuccess}
            onPress={confirmCancellation}
          />
        }
      />
    </ListGroup>
  );
}
