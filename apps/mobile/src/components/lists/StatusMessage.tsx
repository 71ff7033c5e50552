import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { HeadingText } from '../HeadingText';
import { Icon, type IconName } from '../Icon';

type Props = Readonly<{
  icon: IconName;
  title: string;
  message?: string;
  /** What the traveler can do next. */
  children?: ReactNode;
}>;

/** The empty or failed state of a screen. */
export function StatusMessage({ icon, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon name={icon} color="accent" size={28} />
      </View>
      <HeadingText title={title} message={message} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.extraLarge,
    paddingTop: '16%',
    paddingBottom: spacing.extraLarge,
  },
  iconFrame: {
    padding: 20,
    marginBottom: spacing.small,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  actions: { paddingTop: spacing.medium },
});
