import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanRow } from '@/components/plan/PlanRow';
import type { PendingRevisionDto } from '@/store/api/api.generated';
import { getRevisionKind } from '@/utils/moderation/reviewQueue';

import { EditCard } from './EditCard';
import { RevisionBadge } from './RevisionBadge';

export function RevisionCard({ revision }: { revision: PendingRevisionDto }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kind = getRevisionKind(revision);

  function openRevision(): void {
    navigation.navigate('RevisionReview', { revisionId: revision.id });
  }

  if (kind === 'edit') return <EditCard revision={revision} onOpen={openRevision} />;

  return (
    <PlanRow
      plan={revision.proposedPlan}
      trailing={<RevisionBadge kind={kind} />}
      trailingLabel={t(`moderation.kinds.${kind}`)}
      action={null}
      onPress={openRevision}
    />
  );
}
