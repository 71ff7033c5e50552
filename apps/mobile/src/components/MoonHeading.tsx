import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Moon } from './artwork/Moon';
import { HeadingText } from './HeadingText';

const MOON_HEIGHT_FRACTION = 0.2;

type Props = Readonly<{ moonAge: number; label?: string; title: string; message?: string }>;

/** A large moon above the few words of a screen that has nothing else to show. */
export function MoonHeading({ moonAge, label, title, message }: Props): ReactElement {
  const diameter = Math.round(useWindowDimensions().height * MOON_HEIGHT_FRACTION);
  return (
    <View style={styles.heading}>
      <View style={{ paddingTop: diameter * 0.35, paddingBottom: diameter * 0.2 }}>
        <Moon age={moonAge} diameter={diameter} />
      </View>
      {label !== undefined && (
        <AppText variant="overline" color="textSecondary" isCentered style={styles.label}>
          {label}
        </AppText>
      )}
      <HeadingText variant="display" title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.small },
  label: { letterSpacing: 3 },
});
