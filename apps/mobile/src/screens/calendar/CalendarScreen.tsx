import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrittenDays } from '../../application/calendar';
import { useRuntime } from '../../application/runtimeContext';
import { useCurrentTime } from '../../application/useCurrentTime';
import { MoonCalendar } from '../../components/calendar/MoonCalendar';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import type { StackScreenProps } from '../../navigation/routes';
import { RecordList } from '../records/RecordList';
import { useCalendarRows } from './useCalendarRows';

export function CalendarScreen({ navigation }: StackScreenProps<'Calendar'>): ReactElement {
  const { t } = useTranslation();
  const { firstWeekday } = useRuntime().services.locale;
  const today = useCurrentTime();
  const [selectedDay, setSelectedDay] = useState(today);
  const { logCountsByDate, refetchDays } = useWrittenDays(selectedDay);
  const rows = useCalendarRows(selectedDay);
  return (
    <Screen>
      <TitleBar title={t('calendar.title')} onBack={navigation.goBack} />
      <RecordList
        testID="calendar-list"
        rows={{ ...rows, refreshItems: () => Promise.all([rows.refreshItems(), refetchDays()]) }}
        header={
          <MoonCalendar
            selectedDay={selectedDay}
            today={today}
            firstWeekday={firstWeekday}
            logCountsByDate={logCountsByDate}
            onSelectDay={setSelectedDay}
          />
        }
      />
    </Screen>
  );
}
