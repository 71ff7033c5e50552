import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/metrics';
import { Screen } from './Screen';

type Props = Readonly<{
  /** Sits at the bottom, within reach of the thumb. */
  actions: ReactNode;
  children: ReactNode;
}>;

export function CenteredLayout({ actions, children }: Props): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.medium;
  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        contentContainerStyle={[styles.page, { paddingBottom }]}
      >
        <View style={styles.content}>{children}</View>
        <View style={styles.actions}>{actions}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: spacing.extraLarge },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.small,
    paddingVertical: spacing.large,
  },
  actions: { gap: spacing.tiny },
});
