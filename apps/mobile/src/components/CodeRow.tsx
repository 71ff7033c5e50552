import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { joinLabels, spellCode } from './accessibility';
import { AppText } from './AppText';
import { Surface } from './Surface';

type Props = Readonly<{
  code: string;
  caption?: string;
  /** Trailing actions. */
  children: ReactNode;
}>;

/** Another traveler in a list. */
export function CodeRow({ code, caption, children }: Props): ReactElement {
  return (
    <Surface style={styles.card}>
      <View accessible aria-label={joinLabels(spellCode(code), caption)} style={styles.identity}>
        <AppText variant="codeLarge">{code}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 10,
    paddingRight: spacing.small,
  },
  identity: { maxWidth: '80%' },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginLeft: 'auto',
  },
});
