import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { CategoryLabel } from '@/components/plan/CategoryLabel';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTitleLineCount } from '@/hooks/plan/useTitleLineCount';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { PlanStatus } from '@/store/api/api.generated';
import { spacing, type Tone } from '@/theme';
import { formatManagedPlan } from '@/utils/managePlans/formatManagedPlan';
import type { ManagedPlan } from '@/utils/managePlans/managedPlans';

import { ManagedPlanCover } from './ManagedPlanCover';
import { ManagedPlanMenu } from './ManagedPlanMenu';

const STATUS_TONES: Record<PlanStatus, Tone> = {
  rejected: 'critical',
  draft: 'neutral',
  pending: 'caution',
  published: 'positive',
  archived: 'neutral',
};

export function ManagedPlanCard({ plan }: { plan: ManagedPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, status, detail, price } = formatManagedPlan(plan, useNow(), useLanguage());
  const titleLineCount = useTitleLineCount();
  const { rejectReason, archiveReason } = plan.serverPlan ?? {};
  const scheduleColor = plan.serverPlan?.isLive ? 'primary' : 'textSecondary';
  const detailColor = plan.hasLocalChanges ? 'caution' : scheduleColor;

  function openEditor(): void {
    navigation.navigate('Editor', { planId: plan.id });
  }

  return (
    <Card>
      <Touchable
        aria-label={[title, status, detail, price].filter(Boolean).join(', ')}
        onPress={openEditor}
        style={styles.summary}
      >
        <ManagedPlanCover {...plan} />
        <View style={styles.texts}>
          <View style={styles.statusLine}>
            <Badge
              label={status}
              tone={STATUS_TONES[plan.status]}
              hasDot={plan.serverPlan?.isLive}
            />
          </View>
          <Text
            variant="bodyStrong"
            color={plan.title ? 'text' : 'textSecondary'}
            numberOfLines={titleLineCount}
          >
            {title}
          </Text>
          <Text variant="label" color={detailColor}>
            {detail}
          </Text>
          <View style={styles.factsLine}>
            {plan.category && <CategoryLabel category={plan.category} />}
            {price !== undefined && (
              <Text variant="bodyStrong" weight="extraBold" style={styles.price}>
                {price}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {rejectReason ? (
        <Banner
          tone="critical"
          icon="chatbubble-ellipses-outline"
          title={t('managePlans.rejectReason')}
          message={rejectReason}
          style={styles.reason}
        />
      ) : null}
      {archiveReason ? (
        <Banner
          icon="archive-outline"
          title={t('managePlans.archiveReason')}
          message={archiveReason}
          style={styles.reason}
        />
      ) : null}
      <View style={styles.menu}>
        <ManagedPlanMenu plan={plan} title={title} onEdit={openEditor} />
      </View>
    </Card>
  );
}

const CARD_PADDING = 10;

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md, padding: CARD_PADDING },
  texts: { flex: 1, justifyContent: 'center', gap: 3, paddingRight: spacing.xs },
  // The padding clears the menu button.
  statusLine: { alignItems: 'flex-start', paddingRight: spacing.xxl },
  factsLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  price: { marginLeft: 'auto' },
  reason: { margin: CARD_PADDING, marginTop: 0 },
  menu: { position: 'absolute', top: 0, right: spacing.xxs },
});
