import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { colors } from '../theme/colors';
import { sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';

const VISIBLE_DURATION_MS = 3000;
/** Clears the tab bar and the comment box. */
const BOTTOM_CLEARANCE = 84;

const toastConfig: ToastConfig = {
  info: ({ text1, isVisible }) => (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <AppText isCentered>{text1}</AppText>
    </View>
  ),
};

/** A toast renders below a sheet, so a sheet shows its own errors and toasts after it closes. */
export function showToast(message: string): void {
  Toast.show({ type: 'info', text1: message, visibilityTime: VISIBLE_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The toast library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <Toast
      config={toastConfig}
      type="info"
      position="bottom"
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE}
      avoidKeyboard={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.large,
    paddingHorizontal: 20,
    paddingVertical: spacing.medium,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    boxShadow: `0 4px 20px ${colors.background}`,
    backgroundColor: colors.selectedSurface,
  },
});
