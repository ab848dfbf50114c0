import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CATEGORY_ICONS } from '@/constants/categories';
import type { PlanCategory } from '@/store/api/api.generated';
import { spacing, useTheme } from '@/theme';

export function CategoryLabel({ category }: { category: PlanCategory }): ReactElement {
  const { t } = useTranslation();
  const color = useTheme().categoryColors[category];

  return (
    <View style={styles.label}>
      <Icon name={CATEGORY_ICONS[category]} size={14} tintColor={color} />
      <Text variant="label" style={{ color }}>
        {t(`plan.categories.${category}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
