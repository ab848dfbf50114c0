import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
      </View>
      {value ? (
        <Text
          variant="control"
          weight="medium"
          color="textSecondary"
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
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
  value: { maxWidth: '40%' },
});
