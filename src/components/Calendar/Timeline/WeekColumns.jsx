import { getMonthKey, listWeekDays } from '@larkway/domain/calendarGrid';
import { layOutTimeline } from '@larkway/domain/calendarTimeline';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { selectLocale } from '../../../store/preferences.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { DEADLINE_TONE, getEventTone, getShortTitle } from '../eventPresentation.js';
import { useCalendarMonth } from '../useCalendarMonth.js';
import { NowLine } from './NowLine.jsx';
import { WeekBlock } from './WeekBlock.jsx';

const listEntries = ({ events, deadlines }) => [
  ...events.map((event) => ({
    ...event,
    text: getShortTitle(event),
    tone: getEventTone(event),
    link: `events/${event.id}`,
  })),
  ...deadlines.map((deadline) => ({
    ...deadline,
    text: deadline.title,
    tone: DEADLINE_TONE,
    startAt: deadline.dueAt,
    endAt: deadline.dueAt,
  })),
];

/** The events and deadlines of the week of `dayKey`, in a column for each day. */
export const WeekColumns = memo(function WeekColumns({ dayKey, today, hourHeight }) {
  const { colors } = useTheme();
  const { timeZone } = useFormatter();
  const { firstWeekday } = useSelector(selectLocale);
  const { getDay } = useCalendarMonth(getMonthKey(dayKey));

  return (
    <View style={styles.week}>
      {listWeekDays(dayKey, firstWeekday).map((columnDayKey) => {
        const day = getDay(columnDayKey);
        return (
          <View
            key={columnDayKey}
            style={[contentStyles.fill, !day && { backgroundColor: colors.mutedTint }]}
          >
            {day &&
              layOutTimeline(listEntries(day), columnDayKey, timeZone).map((block) => (
                <WeekBlock key={block.entry.id} block={block} hourHeight={hourHeight} />
              ))}
            {columnDayKey === today && <NowLine hourHeight={hourHeight} />}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({ week: { flex: 1, flexDirection: 'row' } });
