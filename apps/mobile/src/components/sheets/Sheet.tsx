import { BottomSheet } from '@expo/ui/community/bottom-sheet';
import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

const MAX_HEIGHT_FRACTION = 0.85;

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
  children: ReactNode;
}>;

export function Sheet({ onClosed, children }: Props): ReactElement | null {
  const { height } = useWindowDimensions();
  const isHidden = use(SheetsHiddenContext);
  const sheetRef = useRef<BottomSheet>(null);
  const continuationRef = useRef<() => void>(undefined);

  useEffect(() => Keyboard.dismiss(), []);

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
      handleClosed();
    }
  }

  if (isHidden) {
    return null;
  }
  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      onClose={handleClosed}
      backgroundStyle={styles.background}
    >
      <ScrollView
        style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
        nestedScrollEnabled
      >
        <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.surface },
  content: { gap: spacing.medium, padding: spacing.large, paddingBottom: spacing.extraLarge },
});
