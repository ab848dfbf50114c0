import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanPhoto } from '@/components/plan/PlanPhoto';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { PendingRevisionDto } from '@/store/api/api.generated';
import { radii, spacing } from '@/theme';
import { formatTimeAgo } from '@/utils/dates/formatDates';
import { getRevisionKind } from '@/utils/moderation/reviewQueue';
import { formatPriceLabel } from '@/utils/price/formatPriceLabel';

import { RevisionBadge } from './RevisionBadge';

const PHOTO_SIZE = { width: 64, height: 64 };

/** Says what was submitted, by whom and when. */
export function RevisionHeadline({ revision }: { revision: PendingRevisionDto }): ReactElement {
  const language = useLanguage();
  const now = useNow();
  const plan = revision.proposedPlan;

  return (
    <View style={styles.headline}>
      <PlanPhoto
        photo={plan.coverPhoto}
        category={plan.category}
        {...PHOTO_SIZE}
        style={styles.photo}
      />
      <View style={styles.texts}>
        <View style={styles.line}>
          <RevisionBadge kind={getRevisionKind(revision)} />
          <Text variant="caption" color="textSecondary">
            {formatTimeAgo(revision.submittedAt, now, language)}
          </Text>
        </View>
        <Text variant="bodyStrong" language={plan.language}>
          {plan.title}
        </Text>
        <View style={styles.line}>
          <Text variant="caption" color="textSecondary">
            {plan.creator?.displayName}
          </Text>
          <Text variant="bodyStrong" weight="extraBold">
            {formatPriceLabel(plan, language)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { borderRadius: radii.input },
  texts: { flex: 1, gap: 3 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
