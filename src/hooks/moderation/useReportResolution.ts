import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/ui/useConfirm';
import { showResultToast } from '@/services/resultToast';
import type { ReportAction, ReviewReportDto } from '@/store/api/api.generated';
import { useResolveReportMutation } from '@/store/api/moderationApi';

interface ReportResolution {
  pendingAction: ReportAction | undefined;
  dismissReport: () => Promise<void>;
  removeReview: () => Promise<void>;
}

export function useReportResolution({ id, review }: ReviewReportDto): ReportResolution {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [resolveReport, { isLoading, originalArgs }] = useResolveReportMutation();

  async function sendAction(action: ReportAction): Promise<void> {
    const result = await resolveReport({ id, resolveReportDto: { action } });
    showResultToast(result, t(`moderation.report.success.${action}`));
  }

  async function removeReview(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('moderation.report.confirmTitle'),
      message: t('moderation.report.confirmMessage', { name: review.author.displayName }),
      confirmLabel: t('moderation.report.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await sendAction('remove');
  }

  return {
    pendingAction: isLoading ? originalArgs?.resolveReportDto.action : undefined,
    dismissReport: () => sendAction('dismiss'),
    removeReview,
  };
}
