import { getMoonAge, getMoonPhase } from '@moonline/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../i18n/dates';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { joinLabels } from '../accessibility';
import { AppText } from '../AppText';
import { MoonGlyph } from '../artwork/MoonGlyph';
import { Touchable } from '../Touchable';

type Props = Readonly<{
  day: Date;
  logCount: number;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (day: Date) => void;
}>;

export const CalendarDayCell = memo(function CalendarDayCell({
  day,
  logCount,
  isSelected,
  isToday,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isWritten = logCount > 0;
  const numberColor = isWritten ? 'textPrimary' : 'textSecondary';
  const label = joinLabels(
    formatDate(t, day, 'weekdayDate'),
    t(`phases.${getMoonPhase(day)}`),
    isWritten && t('calendar.logCount', { count: logCount }),
  );
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(day)}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <View style={[styles.ring, isWritten ? styles.written : styles.unwritten]}>
        <MoonGlyph age={getMoonAge(day)} size={22} />
      </View>
      <AppText variant="caption" color={isToday ? 'accent' : numberColor}>
        {day.getDate()}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    gap: 2,
    paddingTop: 7,
    paddingBottom: spacing.tiny,
    borderRadius: radii.input,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.inputSurface },
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: 1 },
  written: { borderColor: colors.accent },
  unwritten: { borderColor: 'transparent', opacity: 0.35 },
});
