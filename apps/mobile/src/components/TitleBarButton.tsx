import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';

/** A screen's main action, aligned with the content edge inside `TitleBar`. */
export function TitleBarButton(props: ComponentProps<typeof Button>): ReactElement {
  return (
    <View style={styles.container}>
      <Button isCompact {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginRight: 10 },
});
