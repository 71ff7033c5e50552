import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

export function LogTextField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('write.textLabel')}
      placeholder={t('write.placeholder')}
      variant="displaySmall"
      isBorderless
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      lineBreakStrategyIOS="hangul-word"
      style={styles.field}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 0, minHeight: 76, textAlignVertical: 'top' },
});
