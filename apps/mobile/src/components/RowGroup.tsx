import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';

type Props = Readonly<{ children: ReactNode }>;

/** Draws a separator between its children. */
export function RowGroup({ children }: Props): ReactElement {
  return (
    <View>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.separated}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  separated: { borderTopWidth: 1, borderTopColor: colors.separator },
});
