import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import type { Decision } from '@/hooks/moderation/useDecision';

import { ButtonPair } from './ButtonPair';
import { ReasonSheet } from './ReasonSheet';

export function DecisionButtons({ decision }: { decision: Decision }): ReactElement {
  const { t } = useTranslation();
  const requireOnline = useRequireOnline();
  const [isReasonOpen, setIsReasonOpen] = useState(false);

  return (
    <>
      <ButtonPair
        secondary={{
          label: t('moderation.reject'),
          onPress: () => requireOnline(() => setIsReasonOpen(true)),
        }}
        primary={{
          label: t('moderation.approve'),
          icon: 'checkmark',
          isLoading: decision.isApproving,
          onPress: () => requireOnline(decision.approveItem),
        }}
      />
      {isReasonOpen && (
        <ReasonSheet
          subject={decision.subject}
          onSubmit={decision.rejectItem}
          onClose={() => setIsReasonOpen(false)}
        />
      )}
    </>
  );
}
