import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { type IconName, sizes, spacing, type Tone } from '@/theme';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled' | 'style'
> {
  title: string;
  subtitle?: string;
  /** Shown on a tile in the color of `tone`. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  hasChevron,
  onPress,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isChevronVisible = hasChevron ?? (onPress !== undefined && trailing === undefined);
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <Text
      variant="control"
      weight="medium"
      color="textSecondary"
      style={!isLargeText && styles.trailingValue}
    >
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={tone === 'critical' ? 'critical' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" weight="medium" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {isChevronVisible && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;

  return (
    <Touchable {...touchableProps} onPress={() => onPress()} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  trailingValue: { maxWidth: '40%', textAlign: 'right' },
});
