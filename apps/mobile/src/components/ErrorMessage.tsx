import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from './accessibility';
import { IconLabel } from './IconLabel';

export function ErrorMessage({ message }: Readonly<{ message: string }>): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert">
      <IconLabel icon="alert-circle-outline" label={message} color="danger" variant="body" />
    </View>
  );
}
