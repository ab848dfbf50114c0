import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanPhoto } from '@/components/plan/PlanPhoto';
import { Text } from '@/components/ui/Text';
import type { PlanSummaryDto } from '@/store/api/api.generated';
import { radii, spacing } from '@/theme';

interface EventSummaryProps {
  plan: PlanSummaryDto;
  subtitle: string;
}

export function EventSummary({ plan, subtitle }: EventSummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      <PlanPhoto
        photo={plan.coverPhoto}
        category={plan.category}
        width={56}
        height={56}
        style={styles.photo}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" language={plan.language} numberOfLines={2}>
          {plan.title}
        </Text>
        <Text variant="label" color="primary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  photo: { borderRadius: radii.input },
  texts: { flex: 1, gap: spacing.xxs },
});
