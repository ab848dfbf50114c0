import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { BackButton } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { maxFontScales, radii, sizes, spacing, useStyles, useTheme, type Theme } from '@/theme';

interface PlanDetailHeaderProps {
  title: string;
  photoHeight: number;
  scrollOffset: SharedValue<number>;
  /** Undefined until the detail has loaded. */
  onShare: (() => void) | undefined;
}

const BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
const FADE_DISTANCE = 40;
/** From the top of the panel to the middle of its title's first line. */
const PANEL_TITLE_OFFSET = 70;

/** Floats over the photo, and gains a background and the title as the panel scrolls under it. */
export function PlanDetailHeader({
  title,
  photoHeight,
  scrollOffset,
  onShare,
}: PlanDetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isOverPhoto, setIsOverPhoto] = useState(true);

  const panelOffset = photoHeight - radii.sheet - insets.top - BAR_HEIGHT;
  const titleOffset = panelOffset + PANEL_TITLE_OFFSET;

  useAnimatedReaction(
    () => scrollOffset.get() < panelOffset - FADE_DISTANCE / 2,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsOverPhoto, current);
      }
    },
  );
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - panelOffset, [-FADE_DISTANCE, 0], [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - titleOffset, [0, FADE_DISTANCE], [0, 1], 'clamp'),
  }));

  const scrimShadow = `0 0 ${insets.top + spacing.sm}px ${insets.top * 0.8}px ${colors.backdrop}`;
  const buttonVariant = isOverPhoto ? 'floating' : 'outlined';
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {isFocused && isOverPhoto && <StatusBar style="light" />}
      <View style={[styles.statusBarScrim, { boxShadow: scrimShadow }]} />
      <Animated.View
        style={[styles.background, isOverPhoto && styles.untouchable, backgroundStyle]}
      />
      <BackButton variant={buttonVariant} />
      <Animated.View
        testID="plan-header-title"
        aria-hidden
        style={[styles.title, styles.untouchable, titleStyle]}
      >
        {!isOverPhoto && (
          <Text
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.title}
          >
            {title}
          </Text>
        )}
      </Animated.View>
      <IconButton
        icon="share-outline"
        variant={buttonVariant}
        aria-label={t('plan.detail.share')}
        disabled={!onShare}
        onPress={() => onShare?.()}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: {
      position: 'absolute',
      zIndex: 1,
      top: 0,
      left: 0,
      right: 0,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.screen,
      paddingBottom: spacing.sm,
      pointerEvents: 'box-none',
    },
    // The shadow of a strip above the screen keeps the light status bar legible on a pale photo.
    statusBarScrim: {
      position: 'absolute',
      top: -40,
      left: 0,
      right: 0,
      height: 40,
    },
    background: {
      ...StyleSheet.absoluteFill,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    title: { flex: 1 },
    untouchable: { pointerEvents: 'none' },
  });
