import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowGroup } from './RowGroup';
import { Touchable } from './Touchable';

type Props<Value extends string> = Readonly<{
  label: string;
  options: readonly Readonly<{ value: Value; label: string }>[];
  value: Value | null;
  onChange: (value: Value) => void;
}>;

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isChecked}
              onPress={isChecked ? undefined : () => onChange(option.value)}
              style={styles.row}
            >
              <AppText
                variant="row"
                color={isChecked ? 'accent' : 'textPrimary'}
                style={styles.label}
              >
                {option.label}
              </AppText>
              <Icon
                name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
                color={isChecked ? 'accent' : 'textSecondary'}
                size={22}
              />
            </Touchable>
          );
        })}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  label: { flex: 1, paddingVertical: spacing.small },
});
