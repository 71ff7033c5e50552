import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { DISC_RADIUS } from './moonGeometry';

export const CANVAS_RADIUS = 112;

type Props = Readonly<{ diameter: number; children: ReactNode }>;

/** Occupies the size of the disc in the layout, and lets halos and rings extend beyond it. */
export function DiscCanvas({ diameter, children }: Props): ReactElement {
  const canvasSize = (diameter * CANVAS_RADIUS) / DISC_RADIUS;
  const offset = (diameter - canvasSize) / 2;
  return (
    <View aria-hidden style={[styles.disc, { width: diameter, height: diameter }]}>
      <Svg
        width={canvasSize}
        height={canvasSize}
        viewBox={`${-CANVAS_RADIUS} ${-CANVAS_RADIUS} ${CANVAS_RADIUS * 2} ${CANVAS_RADIUS * 2}`}
        style={{ position: 'absolute', left: offset, top: offset }}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignSelf: 'center', pointerEvents: 'none' },
});
