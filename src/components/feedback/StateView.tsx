import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { LabeledAction } from '@/components/ui/TextButton';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import { type IconName, radii, spacing, type Tone } from '@/theme';

interface StateViewProps {
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  action?: LabeledAction;
  /** A smaller layout that does not fill its parent, for a section or a sheet. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An empty or error state: the reason, and one action. */
export function StateView({
  icon,
  tone,
  illustration,
  title,
  message,
  action,
  isCompact,
  style,
}: StateViewProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const isLarge = !isCompact && !isShortWindow;

  return (
    <View style={[styles.container, !isCompact && styles.fill, isLarge && styles.large, style]}>
      {illustration ??
        (icon && (
          <IconTile icon={icon} tone={tone} size={isLarge ? 84 : 56} style={styles.iconDisc} />
        ))}
      <View style={styles.texts}>
        <Text role="heading" variant={isCompact ? 'heading' : 'subtitle'} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action &&
        (isCompact ? (
          <Button {...action} size="small" variant="secondary" />
        ) : (
          <Button {...action} style={styles.action} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  fill: { flexGrow: 1, paddingVertical: spacing.sm },
  large: { gap: spacing.lg },
  iconDisc: { borderRadius: radii.pill },
  texts: { width: '100%', maxWidth: 290, gap: 6 },
  action: { marginTop: spacing.xs, minWidth: 180, maxWidth: '100%', paddingHorizontal: spacing.xl },
});
