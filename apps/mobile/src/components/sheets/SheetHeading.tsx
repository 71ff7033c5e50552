import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { useAnnouncement } from '../accessibility';
import { AppText } from '../AppText';

type Props = Readonly<{ title: string; message?: string }>;

export function SheetHeading({ title, message }: Props): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="displaySmall" isCentered style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: 264, alignSelf: 'center' },
  heading: { gap: spacing.small, paddingHorizontal: spacing.small, paddingTop: spacing.tiny },
});
