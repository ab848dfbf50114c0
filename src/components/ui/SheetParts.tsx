import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { radii, sizes, spacing, type Theme, useStyles } from '@/theme';

import { Text } from './Text';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onPress}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles(createStyles);

  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

interface SheetHeaderProps {
  title: string;
  action?: ReactNode;
}

export function SheetHeader({ title, action }: SheetHeaderProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const createStyles = ({ colors, isDark }: Theme) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    background: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      // A dark sheet has too little contrast with the backdrop to show its edge without a line.
      boxShadow: isDark ? `0 -1px 0 ${colors.border}` : undefined,
    },
    handle: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: 11 },
    handleIndicator: {
      width: 40,
      height: 5,
      borderRadius: radii.pill,
      backgroundColor: colors.controlBorder,
    },
    header: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.screen,
    },
    title: { flex: 1, paddingVertical: spacing.xs },
  });
