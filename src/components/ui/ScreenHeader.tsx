import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '@/theme';

import { BackButton, type BackButtonProps } from './BackButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  trailing?: ReactNode;
  backIcon?: BackButtonProps['icon'];
  onBack?: () => void;
}

/** The header of a stack screen: a back button, a centered title and optional actions. */
export function ScreenHeader({
  title,
  trailing,
  backIcon,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const [trailingWidth, setTrailingWidth] = useState(0);

  return (
    <View style={styles.header}>
      <View style={[styles.leading, { flexBasis: trailingWidth }]}>
        <BackButton icon={backIcon} onPress={onBack} />
      </View>
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.title}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View
        style={styles.trailing}
        onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
      >
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  // As wide as the trailing side, which centers the title, but the first to shrink for a long one.
  leading: { minWidth: sizes.touchTarget, flexShrink: 1000 },
  title: { flexGrow: 1, flexShrink: 1 },
  trailing: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
