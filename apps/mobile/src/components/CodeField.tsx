import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

/** Keeps a whole recovery code visible on one line. */
const MAX_FONT_SCALE = 1.2;

// Both show Latin letters and digits, also when the traveler's keyboard is Korean.
const KEYBOARD_TYPE = Platform.select({
  ios: 'ascii-capable',
  android: 'visible-password',
} as const);

export function CodeField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      variant="codeLarge"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      keyboardType={KEYBOARD_TYPE}
      returnKeyType="go"
      {...props}
    />
  );
}
