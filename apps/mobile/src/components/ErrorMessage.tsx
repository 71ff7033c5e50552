import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from './accessibility';
import { IconLabel } from './IconLabel';

export function ErrorMessage({ message }: Readonly<{ message: string }>): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.alert}>
      <IconLabel icon="alert-circle-outline" label={message} color="danger" variant="body" />
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { maxWidth: '100%' },
});
