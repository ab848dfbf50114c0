import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import { useArchivePlanMutation } from '@/store/api/moderationApi';

import { ReasonSheet } from './ReasonSheet';

/** Renders nothing for anyone but a reviewer. */
export function ArchivePlanButton({ planId }: { planId: string }): ReactElement | null {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const requireOnline = useRequireOnline();
  const [archivePlan] = useArchivePlanMutation();
  const [isReasonOpen, setIsReasonOpen] = useState(false);
  if (currentUser?.role !== 'reviewer') return null;

  return (
    <>
      <Button
        label={t('moderation.reasonForms.archive.title')}
        variant="secondary"
        icon="archive-outline"
        iconColor="critical"
        onPress={() => requireOnline(() => setIsReasonOpen(true))}
      />
      {isReasonOpen && (
        <ReasonSheet
          subject="archive"
          onSubmit={(reason) => archivePlan({ id: planId, moderationReasonDto: { reason } })}
          onClose={() => setIsReasonOpen(false)}
        />
      )}
    </>
  );
}
