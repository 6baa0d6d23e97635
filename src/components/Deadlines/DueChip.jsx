import { getLastDay } from '@larkway/domain/deadlines';
import { countDaysBetween, getDayKey, toEpochMs } from '@larkway/domain/time';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { capitalizeText } from '../../utils/format.js';
import { StatusChip } from '../Feedback/StatusChip.jsx';
import { useIsOverdue } from './useIsOverdue.js';

/** States in words whether a deadline is done, overdue or still ahead. */
export function DueChip({ deadline, now }) {
  const { t } = useTranslation();
  const { timeZone, formatDayKey, formatTime, formatRelativeDayTime } = useFormatter();
  const isOverdue = useIsOverdue(deadline, now);
  const { dueAt, done } = deadline;
  const today = getDayKey(now, timeZone);

  if (done) return <StatusChip tone="success" icon="check" label={t('deadlines.done')} />;
  if (isOverdue) {
    const count = countDaysBetween(getDayKey(dueAt, timeZone), today);
    return <StatusChip tone="danger" label={t('deadlines.overdue', { count })} />;
  }
  if (toEpochMs(dueAt) < now) return <StatusChip tone="muted" label={t('deadlines.passed')} />;

  const { dayKey, isNight } = getLastDay(dueAt, timeZone);
  const daysLeft = countDaysBetween(today, dayKey);

  function describeLastDay() {
    if (daysLeft >= 7) return t('deadlines.daysLeft', { daysLeft });
    const weekday = formatDayKey(dayKey, 'weekday');
    if (!isNight) return daysLeft <= 1 ? formatRelativeDayTime(dueAt, now) : weekday;
    return t('deadlines.night', { count: Math.max(0, daysLeft), weekday, time: formatTime(dueAt) });
  }

  return (
    <StatusChip
      tone={daysLeft <= 1 ? 'warning' : 'info'}
      label={capitalizeText(describeLastDay())}
    />
  );
}
