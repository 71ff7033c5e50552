import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

export function SectionHeading({ title }: Readonly<{ title: string }>): ReactElement {
  return (
    <AppText role="heading" variant="overline" color="textSecondary" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.small },
});
