import { getMonthKey } from '@larkway/domain/calendarGrid';
import { listClassConflicts } from '@larkway/domain/events';
import { getDayKey } from '@larkway/domain/time';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { useGetCalendarMonthQuery } from '../../../store/calendar/events.js';
import { Banner } from '../../Feedback/Banner.jsx';
import { formatPeriod } from '../eventPresentation.js';

/** Names the first class or session that overlaps `period`. It does not prevent saving. */
export function ConflictBanner({ period }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const startDayKey = getDayKey(period.startAt, formatter.timeZone);
  const endDayKey = getDayKey(period.endAt, formatter.timeZone);
  const months = [
    useGetCalendarMonthQuery(getMonthKey(startDayKey)),
    useGetCalendarMonthQuery(getMonthKey(endDayKey)),
  ];
  const [conflict] = listClassConflicts(
    period,
    months.flatMap(({ data }) => data?.items ?? [])
  );
  if (!conflict) return null;

  const time = formatPeriod(conflict, startDayKey, formatter);
  return (
    <Banner
      icon="calendar-alert-outline"
      message={t('screens.event.conflict', { title: conflict.title, time })}
    />
  );
}
