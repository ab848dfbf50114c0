import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type LabeledAction, TextButton } from '@/components/ui/TextButton';
import { type IconName, radii, spacing, type Tone, tones, useTheme } from '@/theme';

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: LabeledAction;
  /** `off` stops TalkBack from speaking each change of `message`, as for a countdown. */
  'aria-live'?: 'polite' | 'off';
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  'aria-live': ariaLive = 'polite',
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={18} color={foreground} />
      <ActionRow action={action && <TextButton {...action} color="text" />} style={styles.content}>
        <View accessible aria-live={ariaLive} style={styles.texts}>
          {title ? (
            <Text variant="control" weight="bold" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="label" color={foreground}>
            {message}
          </Text>
        </View>
      </ActionRow>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  content: { flex: 1 },
  texts: { gap: spacing.xxs, paddingVertical: 11 },
});
