import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface SheetStack {
  /** The sheets on screen, from bottom to top. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

const SheetStackContext = createContext<SheetStack | null>(null);

function useSheetStack(): SheetStack {
  const sheetStack = use(SheetStackContext);
  if (!sheetStack) throw new Error('SheetContainer must be rendered inside SheetProvider');
  return sheetStack;
}

/**
 * Hosts the sheets above `children`, and keeps screen readers inside the top one. VoiceOver stays
 * inside a modal view. TalkBack has no such view, so every covered layer is hidden from it.
 */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  return (
    <SheetStackContext value={{ sheetIds, setSheetIds }}>
      <BottomSheetModalProvider>
        <View
          // A view that is flattened only while uncovered would re-parent the native screens.
          collapsable={false}
          importantForAccessibility={sheetIds.length > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** The layer of one sheet and its backdrop. It is mounted until the exit animation ends. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const sheetId = useId();
  const { sheetIds, setSheetIds } = useSheetStack();
  const isCovered = sheetIds.slice(0, -1).includes(sheetId);

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={!isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.sheet}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  sheet: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
