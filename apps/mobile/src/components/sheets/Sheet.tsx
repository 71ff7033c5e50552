import { BottomSheet } from '@expo/ui/community/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme/colors';

/** The drag handle, and a strip of the backdrop that can be tapped. */
const TOP_CLEARANCE = 64;
/** Material's sheet is no wider than this, but it lays its content out at the window's width. */
const MAX_WIDTH = 640;

/** Closes the sheet and then calls `onClosed`. iOS cannot present or navigate any earlier. */
type CloseSheet = (onClosed?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet | null>(null);

/** A sheet is a native window, which neither the lock screen nor the app-switcher blur covers. */
export const SheetsHiddenContext = createContext(false);

export function useCloseSheet(): CloseSheet {
  const closeSheet = use(CloseSheetContext);
  if (!closeSheet) {
    throw new Error('useCloseSheet must be called inside a Sheet');
  }
  return closeSheet;
}

type Props = Readonly<{
  /** Called after a swipe, Android's back button or `closeSheet`. Unmount the sheet here. */
  onClosed: () => void;
  /** Must render a `SheetContent`, which provides the padding and the scrolling. */
  children: ReactNode;
}>;

export function Sheet({ onClosed, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - insets.bottom - TOP_CLEARANCE;
  // A tapped notification can open another screen below the sheet.
  const isScreenFocused = useIsFocused();
  const isHidden = use(SheetsHiddenContext) || !isScreenFocused;
  const sheetRef = useRef<BottomSheet>(null);
  const continuationRef = useRef<() => void>(undefined);

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (isHidden) {
      sheetRef.current?.close();
    }
  }, [isHidden]);

  function handleClosed(): void {
    onClosed();
    continuationRef.current?.();
  }

  function closeSheet(continuation?: () => void): void {
    continuationRef.current = continuation;
    if (sheetRef.current) {
      sheetRef.current.close();
    } else {
      // The sheet was dismissed while its request was in flight.
      continuation?.();
    }
  }

  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      onClose={handleClosed}
      backgroundStyle={styles.background}
    >
      <View style={[styles.container, { maxHeight }]}>
        <CloseSheetContext value={closeSheet}>{!isHidden && children}</CloseSheetContext>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.surface },
  container: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
});
