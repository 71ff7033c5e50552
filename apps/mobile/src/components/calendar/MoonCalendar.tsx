import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { min } from 'date-fns/min';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatIsoDate } from '../../i18n/dates';
import { spacing } from '../../theme/metrics';
import { useAnnouncement } from '../accessibility';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { CalendarDayCell } from './CalendarDayCell';

type Props = Readonly<{
  selectedDay: Date;
  today: Date;
  firstWeekday: Day;
  /** Keyed by `YYYY-MM-DD`. */
  logCountsByDate: ReadonlyMap<string, number>;
  onSelectDay: (day: Date) => void;
}>;

/** Every day has the current time of day, so today's moon and phase are the same as in Sky. */
function listWeeks(month: Date, today: Date, firstWeekday: Day): Date[][] {
  const weekStarts = eachWeekOfInterval(
    { start: startOfMonth(month), end: endOfMonth(month) },
    { weekStartsOn: firstWeekday },
  );
  return weekStarts.map((weekStart) => {
    weekStart.setHours(today.getHours(), today.getMinutes());
    return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
  });
}

export function MoonCalendar({
  selectedDay,
  today,
  firstWeekday,
  logCountsByDate,
  onSelectDay,
}: Props): ReactElement {
  const { t } = useTranslation();
  const monthStartMs = startOfMonth(selectedDay).getTime();
  // The memoized cells compare `day` by identity.
  const weeks = useMemo(
    () => listWeeks(new Date(monthStartMs), today, firstWeekday),
    [firstWeekday, monthStartMs, today],
  );
  const monthTitle = formatDate(t, selectedDay, 'monthYear');
  useAnnouncement(monthTitle);
  const weekdayNames = weeks[0]?.map((day) => formatDate(t, day, 'weekdayInitial'));
  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          color="textPrimary"
          label={t('calendar.previousMonth')}
          onPress={() => onSelectDay(addMonths(selectedDay, -1))}
        />
        <AppText role="heading" variant="displaySmall" isCentered style={styles.cell}>
          {monthTitle}
        </AppText>
        <IconButton
          icon="chevron-right"
          color="textPrimary"
          label={t('calendar.nextMonth')}
          isDisabled={isSameMonth(selectedDay, today)}
          onPress={() => onSelectDay(min([addMonths(selectedDay, 1), today]))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weekdayNames?.map((name, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.cell}
          >
            {name}
          </AppText>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {days.map((day) => (
            <View key={day.getDay()} style={styles.cell}>
              {isSameMonth(day, selectedDay) && (
                <CalendarDayCell
                  day={day}
                  logCount={logCountsByDate.get(formatIsoDate(day)) ?? 0}
                  isSelected={isSameDay(day, selectedDay)}
                  isToday={isSameDay(day, today)}
                  onSelect={onSelectDay}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: 6, paddingBottom: spacing.medium },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: spacing.small },
  cell: { flex: 1 },
});
