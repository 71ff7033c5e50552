import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../theme/metrics';
import { useBottomInset } from './Screen';

/** Keeps a field's error message and button visible above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

type Props = Readonly<{ style?: StyleProp<ViewStyle>; children: ReactNode }>;

export function ScrollContent({ style, children }: Props): ReactElement {
  const paddingBottom = spacing.large + useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={[styles.content, { paddingBottom }, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
  },
});
