import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/theme';
import type { RevisionKind } from '@/utils/moderation/reviewQueue';

const KIND_TONES: Record<RevisionKind, Tone> = {
  new: 'positive',
  edit: 'caution',
  resubmission: 'neutral',
};

export function RevisionBadge({ kind }: { kind: RevisionKind }): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t(`moderation.kinds.${kind}`)} tone={KIND_TONES[kind]} />;
}
