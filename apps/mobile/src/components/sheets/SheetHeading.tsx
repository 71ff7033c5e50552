import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { useAnnouncement } from '../accessibility';
import { HeadingText } from '../HeadingText';

type Props = Readonly<{ title: string; message?: string }>;

export function SheetHeading({ title, message }: Props): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <HeadingText title={title} message={message} titleStyle={styles.title} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: 264, alignSelf: 'center' },
  heading: { gap: spacing.small, paddingHorizontal: spacing.small, paddingTop: spacing.tiny },
});
