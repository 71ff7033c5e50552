import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/metrics';
import { Screen } from './Screen';

type Props = Readonly<{
  /** Stays at the bottom, within reach of the thumb, while the content scrolls. */
  actions: ReactNode;
  children: ReactNode;
}>;

export function CenteredLayout({ actions, children }: Props): ReactElement {
  const marginBottom = useSafeAreaInsets().bottom;
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={[styles.actions, { marginBottom }]}>{actions}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.extraLarge,
    paddingVertical: spacing.medium,
  },
  actions: {
    gap: spacing.tiny,
    paddingHorizontal: spacing.extraLarge,
    paddingVertical: spacing.small,
  },
});
