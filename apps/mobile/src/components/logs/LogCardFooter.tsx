import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { MoonGlyph } from '../artwork/MoonGlyph';

type Props = Readonly<{
  moonAge: number;
  caption: ReactNode;
  /** Trailing markers. They move to a second line when they need over half of the width. */
  children: ReactNode;
}>;

export function LogCardFooter({ moonAge, caption, children }: Props): ReactElement {
  return (
    <View style={styles.footer}>
      <View style={styles.leading}>
        <MoonGlyph age={moonAge} />
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',

    columnGap: spacing.small,
    rowGap: 6,
  },
  leading: { flexGrow: 1, flexBasis: '46%', flexDirection: 'row', alignItems: 'center', gap: 7 },
  caption: { flexShrink: 1 },
  trailing: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginLeft: 'auto',
  },
});
