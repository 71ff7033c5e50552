import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '../theme/colors';
import { radii } from '../theme/metrics';
import { getMaxFontScale, typography, type TextVariant } from '../theme/typography';

// iOS draws the caret in this color too, and makes the highlight translucent by itself.
const SELECTION_COLOR = Platform.OS === 'ios' ? colors.accent : colors.selection;

// `maxLength` counts UTF-16 units and blocks the composition of the last Hangul syllable on iOS.
export type TextFieldProps = Omit<TextInputProps, 'maxLength'> &
  Readonly<{
    label: string;
    variant?: TextVariant;
    isInvalid?: boolean;
    isBorderless?: boolean;
    ref?: Ref<TextInput>;
  }>;

export function TextField({
  label,
  variant = 'row',
  isInvalid = false,
  isBorderless = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  // iOS shifts the text of a single-line input that has a line height.
  const { lineHeight, ...font } = typography[variant];
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      cursorColor={colors.accent}
      selectionColor={SELECTION_COLOR}
      selectionHandleColor={colors.accent}
      placeholderTextColor={colors.textSecondary}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.input,
        font,
        inputProps.multiline && { lineHeight },
        !isBorderless && styles.box,
        isInvalid && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, minWidth: 0, padding: 0, color: colors.textPrimary },
  box: {
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.inputSurface,
  },
  invalid: { borderColor: colors.danger },
});
