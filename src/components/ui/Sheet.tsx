import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { sizes, spacing, type Theme, useStyles } from '@/theme';

import { type SheetDismissalProps, SheetModal } from './SheetModal';
import { SheetHeader } from './SheetParts';

export interface SheetProps extends SheetDismissalProps {
  isOpen: boolean;
  title?: string;
  headerAction?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet as high as its content. The content is mounted only while `isOpen` is true. */
export function Sheet({
  isOpen,
  title,
  headerAction,
  footer,
  children,
  ...dismissalProps
}: SheetProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(spacing.sm + sizes.button + bottomPadding);
  if (!isOpen) return null;

  // The library sizes the sheet by the scroll content alone, so the footer overlays its padding.
  const contentPaddingBottom = footer ? footerHeight + spacing.sm : bottomPadding;

  return (
    <SheetModal {...dismissalProps} title={title}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={title ? [0] : undefined}
      >
        {title ? (
          <View style={styles.stickyHeader}>
            <SheetHeader title={title} action={headerAction} />
          </View>
        ) : null}
        <View style={[styles.content, { paddingBottom: contentPaddingBottom }]}>{children}</View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: bottomPadding }]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      ) : null}
    </SheetModal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    stickyHeader: { backgroundColor: colors.surface },
    content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
    footer: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      gap: spacing.sm,
      paddingHorizontal: spacing.screen,
      paddingTop: spacing.sm,
      backgroundColor: colors.surface,
      // Fades the content that scrolls under the footer.
      boxShadow: `0 -4px 6px ${colors.surface}`,
    },
  });
