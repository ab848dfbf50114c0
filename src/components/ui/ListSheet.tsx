import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { type FlatListProps, StyleSheet } from 'react-native';

import { useListContentStyle } from '@/hooks/ui/useListContentStyle';
import { spacing } from '@/theme';

import { SheetModal } from './SheetModal';
import { SheetHeader } from './SheetParts';

type ListPropName =
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'onEndReached'
  | 'ListEmptyComponent'
  | 'ListHeaderComponent'
  | 'ListFooterComponent';

interface ListSheetProps<Item> extends Pick<FlatListProps<Item>, ListPropName> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  headerAction?: ReactNode;
}

/** A tall bottom sheet with a virtualized list of cards. */
export function ListSheet<Item>({
  isOpen,
  onClose,
  title,
  headerAction,
  ...listProps
}: ListSheetProps<Item>): ReactElement | null {
  const contentPadding = useListContentStyle();
  if (!isOpen) return null;

  return (
    <SheetModal title={title} height="85%" background="background" onClose={onClose}>
      <SheetHeader title={title} action={headerAction} />
      <BottomSheetFlatList
        {...listProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentPadding]}
      />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
});
