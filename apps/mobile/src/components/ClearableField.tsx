import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../theme/metrics';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

type Props = TextFieldProps & Readonly<{ clearLabel: string; onClear: () => void }>;

export function ClearableField({ clearLabel, onClear, ...fieldProps }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <TextField autoCapitalize="none" autoCorrect={false} style={styles.field} {...fieldProps} />
      <View style={styles.button}>
        <IconButton icon="close" size={20} label={clearLabel} onPress={onClear} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  field: { minHeight: sizes.touchTarget, paddingRight: sizes.touchTarget },
  button: { position: 'absolute', right: 1 },
});
