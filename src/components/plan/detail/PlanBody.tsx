import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';

interface PlanBodyProps {
  plan: PlanDetailDto;
  isInitiallyExpanded: boolean;
}

const MAX_UNCOLLAPSED_LENGTH = 700;
const COLLAPSED_LINE_COUNT = 8;

/** Collapses a long body, which would otherwise push the hours and the map out of reach. */
export function PlanBody({ plan, isInitiallyExpanded }: PlanBodyProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const isCollapsed = !isExpanded && plan.body.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <View>
      <Text
        selectable={!isCollapsed}
        color="textSecondary"
        language={plan.language}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {plan.body}
      </Text>
      {isCollapsed && (
        <TextButton
          label={t('plan.detail.readMore')}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  expandButton: { alignSelf: 'flex-start', marginBottom: -spacing.md },
});
