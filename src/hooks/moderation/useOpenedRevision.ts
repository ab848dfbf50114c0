import { useState } from 'react';

import type { PendingRevisionDto, ReviewQueueDto } from '@/store/api/api.generated';

interface OpenedRevision {
  /** Kept after it leaves the queue. Undefined if it has not been found there. */
  revision: PendingRevisionDto | undefined;
  isPending: boolean;
  /** The id of the pending revision that replaced it, if its creator has submitted another. */
  replacementId: string | undefined;
}

export function useOpenedRevision(
  queue: ReviewQueueDto | undefined,
  revisionId: string,
): OpenedRevision {
  const revisions = queue?.revisions ?? [];
  const pendingRevision = revisions.find(({ id }) => id === revisionId);
  const [lastRevision, setLastRevision] = useState(pendingRevision);
  if (pendingRevision && pendingRevision !== lastRevision) setLastRevision(pendingRevision);

  const revision = lastRevision?.id === revisionId ? lastRevision : undefined;
  const replacement = revisions.find(
    ({ id, planId }) => planId === revision?.planId && id !== revisionId,
  );
  return { revision, isPending: pendingRevision !== undefined, replacementId: replacement?.id };
}
