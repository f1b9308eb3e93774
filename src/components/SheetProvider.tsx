import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useReducer, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const SheetCountContext = createContext<((delta: number) => void) | null>(null);

interface Props {
  children: ReactNode;
}

/** Draws each `Sheet` above `children`. */
export function SheetProvider({ children }: Props) {
  const [sheetCount, changeSheetCount] = useReducer((count, delta: number) => count + delta, 0);
  // Android has no `accessibilityViewIsModal`, so TalkBack would reach the covered screen.
  const isHiddenFromTalkBack = Platform.OS === 'android' && sheetCount > 0;

  return (
    <SheetCountContext value={changeSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Flattening this view would reparent every screen whenever a sheet opens or closes.
          collapsable={false}
          importantForAccessibility={isHiddenFromTalkBack ? 'no-hide-descendants' : undefined}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const changeSheetCount = use(SheetCountContext);
  if (!changeSheetCount) throw new Error('useSheetRegistration requires a SheetProvider ancestor');

  useEffect(() => {
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, [changeSheetCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
