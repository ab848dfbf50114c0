import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useListContentStyle } from '@/hooks/ui/useListContentStyle';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { spacing, useTheme } from '@/theme';

import { ScreenFooter } from './ScreenFooter';

interface ScreenProps {
  header?: ReactNode;
  /** A row of actions that stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Pads and scrolls the children. Otherwise they fill the screen, as a virtualized list must. */
  isScrollable?: boolean;
  isTab?: boolean;
  background?: 'background' | 'surface';
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The root of every screen. It handles the safe areas and the keyboard. */
export function Screen({
  header,
  footer,
  isScrollable,
  isTab,
  background = 'background',
  scrollRef,
  onRefresh,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const contentPadding = useListContentStyle({ isTab });
  const refreshControlProps = usePullToRefresh(onRefresh);

  return (
    <KeyboardAvoidingView
      // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
      behavior="padding"
      // The keyboard covers the home indicator, so the footer's bottom inset may go behind it.
      keyboardVerticalOffset={footer ? -Math.max(insets.bottom - spacing.sm, 0) : 0}
      style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors[background] }]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
          contentContainerStyle={[
            styles.scrollContent,
            contentPadding,
            Boolean(footer) && styles.aboveFooter,
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md },
  aboveFooter: { paddingBottom: spacing.xl },
});
