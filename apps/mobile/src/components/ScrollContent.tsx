import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../theme/metrics';

/** Keeps a field's error message and button visible above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

type Props = Readonly<{ style?: StyleProp<ViewStyle>; children: ReactNode }>;

export function ScrollContent({ style, children }: Props): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={[styles.content, style]}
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
    paddingBottom: spacing.large,
  },
});
