import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { RatingStars } from '@/components/reviews/RatingStars';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { PRESET_REPORT_REASONS } from '@/constants/reportReasons';
import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import { useReportResolution } from '@/hooks/moderation/useReportResolution';
import { useOpenPlan } from '@/hooks/plan/useOpenPlan';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { ReviewReportDto } from '@/store/api/api.generated';
import { radii, spacing, type Theme, useStyles } from '@/theme';
import { formatTimeAgo } from '@/utils/dates/formatDates';

import { ButtonPair } from './ButtonPair';

export function ReportCard({ report }: { report: ReviewReportDto }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const openPlan = useOpenPlan();
  const requireOnline = useRequireOnline();
  const { pendingAction, dismissReport, removeReview } = useReportResolution(report);
  const time = formatTimeAgo(report.createdAt, useNow(), useLanguage());
  const { author, planId, rating, text } = report.review;
  const presetReason = PRESET_REPORT_REASONS.find((reason) => reason === report.reason);

  return (
    <Card style={styles.card}>
      <ListRow
        role="link"
        title={report.planTitle}
        onPress={() => openPlan(planId)}
        style={styles.planRow}
      />
      <View style={styles.review}>
        <View style={styles.byline}>
          <Avatar name={author.displayName} />
          <View style={styles.author}>
            <Text variant="control">{author.displayName}</Text>
            <RatingStars rating={rating} />
          </View>
        </View>
        <Text selectable color={text ? 'text' : 'textSecondary'}>
          {text || t('moderation.report.noText')}
        </Text>
      </View>
      <Banner
        tone="critical"
        icon="flag-outline"
        title={t('moderation.report.reportedAt', { time })}
        message={presetReason ? t(`reviews.report.reasons.${presetReason}`) : report.reason}
      />
      <ButtonPair
        secondary={{
          label: t('moderation.report.dismiss'),
          isLoading: pendingAction === 'dismiss',
          onPress: dismissReport,
        }}
        primary={{
          label: t('moderation.report.remove'),
          variant: 'destructive',
          icon: 'trash-outline',
          isLoading: pendingAction === 'remove',
          onPress: () => requireOnline(removeReview),
        }}
      />
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.md },
    planRow: { marginVertical: -spacing.md, paddingLeft: spacing.xs },
    review: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.input,
      backgroundColor: colors.surfaceMuted,
    },
    byline: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    author: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
  });
