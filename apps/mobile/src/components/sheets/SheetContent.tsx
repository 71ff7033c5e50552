import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

/** Layout rounds to pixels, so two equal heights can be reported as slightly different. */
const HEIGHT_TOLERANCE = 1;

type Props = Readonly<{ footer: ReactNode; children: ReactNode }>;

/** The layout inside every sheet: `children` scroll when they overflow, and `footer` stays visible. */
export function SheetContent({ footer, children }: Props): ReactElement {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + HEIGHT_TOLERANCE;
  return (
    <>
      <ScrollView
        style={styles.scrollView}
        contentContainerStyle={styles.body}
        alwaysBounceVertical={false}
        nestedScrollEnabled
        persistentScrollbar
        indicatorStyle="white"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      <View style={[styles.footer, isOverflowing && styles.separated]}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  body: { gap: spacing.medium, padding: spacing.large, paddingBottom: spacing.small },
  footer: {
    gap: spacing.tiny,
    padding: spacing.large,
    paddingTop: spacing.medium,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: 'transparent',
  },
  separated: { borderTopColor: colors.outline },
});
