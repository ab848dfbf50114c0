import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/ui/useConfirm';
import { type MutationResult, showResultToast } from '@/services/resultToast';
import {
  useApproveApplicationMutation,
  useApproveRevisionMutation,
  useRejectApplicationMutation,
  useRejectRevisionMutation,
} from '@/store/api/moderationApi';

export type DecisionSubject = 'plan' | 'edit' | 'application';

interface DecisionTarget {
  subject: DecisionSubject;
  /** The id of the revision or application. */
  id: string;
  /** The plan's title or the applicant's name. */
  name: string;
}

export interface Decision {
  subject: DecisionSubject;
  isApproving: boolean;
  isDecided: boolean;
  approveItem: () => Promise<void>;
  rejectItem: (reason: string) => Promise<MutationResult>;
}

export function useDecision({ subject, id, name }: DecisionTarget): Decision {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const revisionMutations = {
    approval: useApproveRevisionMutation(),
    rejection: useRejectRevisionMutation(),
  };
  const applicationMutations = {
    approval: useApproveApplicationMutation(),
    rejection: useRejectApplicationMutation(),
  };
  const mutations = subject === 'application' ? applicationMutations : revisionMutations;
  const [sendApproval, approval] = mutations.approval;
  const [sendRejection, rejection] = mutations.rejection;

  // The question names the item, because a refetch can move another card under the finger.
  async function approveItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`moderation.decisions.${subject}.confirmTitle`),
      message: t(`moderation.decisions.${subject}.confirmMessage`, { name }),
      confirmLabel: t('moderation.approve'),
    });
    if (!isConfirmed) return;
    showResultToast(await sendApproval({ id }), t(`moderation.decisions.${subject}.approved`));
  }

  return {
    subject,
    isApproving: approval.isLoading,
    isDecided: approval.isSuccess || rejection.isSuccess,
    approveItem,
    rejectItem: (reason) => sendRejection({ id, moderationReasonDto: { reason } }),
  };
}
