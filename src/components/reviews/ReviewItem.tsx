import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import { spacing } from '@/theme';
import { formatTimeAgo } from '@/utils/dates/formatDates';

import { RatingStars } from './RatingStars';
import { ReviewMenu, type ReviewMenuProps } from './ReviewMenu';

export function ReviewItem(props: ReviewMenuProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const { author, rating, text, createdAt } = props.review;

  return (
    <View role="listitem" testID="review" style={styles.item}>
      <View style={styles.header}>
        <Avatar name={author.displayName} />
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text variant="control" style={styles.name}>
              {author.displayName}
            </Text>
            {props.isOwn && <Badge label={t('reviews.ownReview')} tone="primary" />}
          </View>
          <View style={styles.line}>
            <RatingStars rating={rating} />
            <Text variant="caption" color="textSecondary">
              {formatTimeAgo(createdAt, now, language)}
            </Text>
          </View>
        </View>
        <ReviewMenu {...props} />
      </View>
      {text !== '' && <Text selectable>{text}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs },
  // The negative margin aligns the menu's icon, not its touch target, with the screen margin.
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, marginRight: -spacing.md },
  texts: { flex: 1 },
  name: { flexShrink: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
