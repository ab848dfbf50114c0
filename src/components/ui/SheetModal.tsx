import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/ui/useAndroidBack';
import { useIncomingLink } from '@/hooks/ui/useIncomingLink';
import { spacing, useTheme } from '@/theme';

import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { SheetContainer } from './SheetProvider';

export const IsInsideSheetContext = createContext(false);

export interface SheetDismissalProps {
  /** Called when the user dismisses the sheet: by swipe, backdrop press, Android back or a link. */
  onClose: () => void;
  isDismissible?: boolean;
  /** Called in place of `onClose` while `isDismissible` is false, for example to ask first. */
  onDismissAttempt?: () => void;
}

interface SheetModalProps extends SheetDismissalProps {
  title?: string;
  /** A fixed height. Without it, the sheet is as high as its scrollable's content. */
  height?: `${number}%`;
  background?: 'surface' | 'background';
  children: ReactNode;
}

/**
 * A bottom sheet that is presented while it is mounted. Each opening has its own
 * `BottomSheetModal`, because a `dismiss()` at the wrong moment blocks that instance's later
 * `present()` calls. The library's portal keeps the last content during the exit animation.
 */
export function SheetModal({
  onClose,
  isDismissible = true,
  onDismissAttempt,
  title,
  height,
  background = 'surface',
  children,
}: SheetModalProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  // The ref is null during the exit animation that follows an unmount, when the backdrop still
  // receives presses and the caller already knows of the dismissal.
  function requestClose(): void {
    if (!modalRef.current) return;
    if (isDismissible) onClose();
    else onDismissAttempt?.();
  }

  function handleDismiss(): void {
    if (modalRef.current) onClose();
  }

  useAndroidBack(requestClose);
  // Sheets lie above every screen, so one would cover the link's. Unsaved input keeps it open.
  useIncomingLink(() => {
    if (isDismissible) onClose();
  });

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      snapPoints={height && [height]}
      enableDynamicSizing={!height}
      enablePanDownToClose={isDismissible}
      // A sheet stops at its full height, so it needs no hidden padding for a drag beyond it.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      // Leaves horizontal drags to sliders and chip rows.
      activeOffsetY={[-8, 8]}
      failOffsetX={[-12, 12]}
      // By default the library exposes the whole content to screen readers as one element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={SheetContainer}
      backgroundComponent={SheetBackground}
      backgroundStyle={{ backgroundColor: colors[background] }}
      handleComponent={SheetHandle}
      backdropComponent={(backdropProps) => (
        <SheetBackdrop {...backdropProps} onPress={requestClose} />
      )}
      onDismiss={handleDismiss}
    >
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={styles.content}
      >
        <IsInsideSheetContext value>{children}</IsInsideSheetContext>
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
