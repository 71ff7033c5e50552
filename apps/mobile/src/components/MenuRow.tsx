import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { sizes, spacing } from '../theme/metrics';
import { joinLabels } from './accessibility';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = Readonly<{
  icon: IconName;
  label: string;
  onPress: () => void;
  value?: string;
  valueColor?: ColorName;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isBusy?: boolean;
}>;

export function MenuRow({
  icon,
  label,
  onPress,
  value,
  valueColor = 'textSecondary',
  hasChevron = false,
  isDestructive = false,
  isBusy = false,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={joinLabels(label, value)}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon name={icon} color={isDestructive ? 'danger' : 'textSecondary'} />
      <AppText variant="row" color={isDestructive ? 'danger' : 'textPrimary'} style={styles.label}>
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="caption" color={valueColor} style={styles.value}>
          {value}
        </AppText>
      )}
      {isBusy && <ActivityIndicator color={colors.textSecondary} />}
      {hasChevron && !isBusy && <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.small,
  },
  label: { flex: 1 },
  value: { maxWidth: '35%', textAlign: 'right' },
});
