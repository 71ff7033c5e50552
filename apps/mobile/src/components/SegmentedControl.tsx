import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props<Value extends string> = Readonly<{
  label: string;
  segments: readonly Readonly<{ value: Value; label: string; icon?: IconName }>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `radio` chooses a value; `tab` chooses what the screen shows. */
  segmentRole: 'radio' | 'tab';
}>;

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  segmentRole,
}: Props<Value>): ReactElement {
  const isTabList = segmentRole === 'tab';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role={segmentRole}
            aria-label={segment.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {segment.icon && (
                <Icon
                  name={segment.icon}
                  color={isSelected ? 'accent' : 'textSecondary'}
                  size={16}
                />
              )}
              <AppText variant="label" color={isSelected ? 'accent' : 'textSecondary'}>
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.tiny,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.inputSurface,
  },
  target: { flexGrow: 1, paddingVertical: spacing.tiny },
  segment: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 6,
    borderRadius: 18,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.selectedSurface },
});
