import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';
import type { ValueChange } from '@/utils/moderation/planChange';
import { NO_BREAK_SPACE } from '@/utils/numbers/formatNumbers';

type ValueChangeRowProps = Omit<ValueChange, 'type'>;

/** "Price  25 € → 28 €". Values that do not fit beside the label wrap under it, untruncated. */
export function ValueChangeRow({
  label,
  dayLabels = [],
  before,
  after,
}: ValueChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const hasDayList = dayLabels.length > 1;
  const accessibilityLabel = [
    label,
    ...dayLabels,
    before && `${t('moderation.diff.before')}: ${before}`,
    after && `${t('moderation.diff.after')}: ${after}`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View accessible aria-label={accessibilityLabel} style={styles.row}>
      <Text variant="label" color="textSecondary">
        {hasDayList ? label : [label, ...dayLabels].join(' · ')}
      </Text>
      <View style={styles.values}>
        {before !== null && (
          <Text variant="label" color="textSecondary" style={styles.before}>
            {before}
          </Text>
        )}
        {after !== null && (
          <View style={styles.after}>
            {before !== null && (
              <View style={styles.arrow}>
                <Icon name="arrow-forward" size={13} />
              </View>
            )}
            <Text variant="label" weight="extraBold" style={styles.afterText}>
              {after}
            </Text>
          </View>
        )}
      </View>
      {hasDayList && (
        <Text variant="caption" color="textSecondary" style={styles.days}>
          {dayLabels.map((dayLabel) => dayLabel.replaceAll(' ', NO_BREAK_SPACE)).join(', ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
  values: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  before: { minWidth: 0, flexShrink: 1, textDecorationLine: 'line-through' },
  after: { maxWidth: '100%', flexDirection: 'row', gap: 6 },
  arrow: { paddingTop: 3 },
  afterText: { minWidth: 0, flexShrink: 1 },
  days: { width: '100%' },
});
