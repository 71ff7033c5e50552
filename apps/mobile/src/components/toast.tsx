import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastProps } from 'react-native-toast-message';

import { colors } from '../theme/colors';
import { durationsMs, sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';

const VISIBLE_DURATION_MS = 3000;
/** Clears the tab bar and the comment box. */
const BOTTOM_CLEARANCE = 84;

// On Android the library animates on the JS thread, so it only jumps and `ToastMessage` fades.
const ANIMATION_CONFIG: ToastProps['animationConfig'] = {
  enter: { type: 'timing', duration: 0 },
  exit: { type: 'timing', duration: 0, delay: durationsMs.fade },
};

const toastConfig: ToastConfig = {
  info: ({ text1, isVisible }) => <ToastMessage text={text1} isVisible={isVisible} />,
};

function ToastMessage({
  text,
  isVisible,
}: Readonly<{ text?: string; isVisible: boolean }>): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, {
      duration: durationsMs.fade,
      reduceMotion: ReduceMotion.Never,
    }),
  }));
  return (
    <Animated.View aria-hidden={!isVisible} style={[styles.toast, fadeStyle]}>
      <AppText isCentered>{text}</AppText>
    </Animated.View>
  );
}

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
      animationConfig={ANIMATION_CONFIG}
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
