import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/feedback/StateView';
import { DecisionButtons } from '@/components/moderation/DecisionButtons';
import { QueuePlaceholder } from '@/components/moderation/QueuePlaceholder';
import { RevisionDetails } from '@/components/moderation/RevisionDetails';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDecision } from '@/hooks/moderation/useDecision';
import { useOpenedRevision } from '@/hooks/moderation/useOpenedRevision';
import { useReviewQueue } from '@/hooks/moderation/useReviewQueue';
import type { RootScreenProps } from '@/navigators/routeTypes';
import { getRevisionKind } from '@/utils/moderation/reviewQueue';

export function RevisionReviewScreen({
  route,
  navigation,
}: RootScreenProps<'RevisionReview'>): ReactElement {
  const { t } = useTranslation();
  const { revisionId } = route.params;
  const queueState = useReviewQueue();
  const { revision, isPending, replacementId } = useOpenedRevision(queueState.queue, revisionId);
  const decision = useDecision({
    subject: revision && getRevisionKind(revision) === 'edit' ? 'edit' : 'plan',
    id: revisionId,
    name: revision?.proposedPlan.title ?? '',
  });
  const { isDecided } = decision;
  const header = <ScreenHeader title={t('moderation.revision.title')} />;

  useEffect(() => {
    if (isDecided) navigation.popTo('ReviewQueue');
  }, [isDecided, navigation]);

  // A revision that was decided here stays visible while the screen slides away.
  if (revision && (isPending || isDecided)) {
    return (
      <Screen header={header} footer={<DecisionButtons decision={decision} />} isScrollable>
        <RevisionDetails revision={revision} />
      </Screen>
    );
  }

  function leaveRevision(): void {
    if (replacementId) navigation.replace('RevisionReview', { revisionId: replacementId });
    else navigation.popTo('ReviewQueue');
  }

  const outcome = replacementId ? 'replaced' : 'closed';
  return (
    <Screen header={header} isScrollable>
      {queueState.queue ? (
        <StateView
          icon={replacementId ? 'sync-outline' : 'file-tray-outline'}
          tone="caution"
          title={t(`moderation.revision.${outcome}.title`)}
          message={t(`moderation.revision.${outcome}.message`)}
          action={{ label: t(`moderation.revision.${outcome}.action`), onPress: leaveRevision }}
        />
      ) : (
        <QueuePlaceholder {...queueState} />
      )}
    </Screen>
  );
}
