import { countDaysBetween, getDayKey, toEpochMs } from '@larkway/domain/time';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { capitalizeText } from '../../utils/format.js';
import { StatusChip } from '../Feedback/StatusChip.jsx';
import { useIsOverdue } from './useIsOverdue.js';

/** States in words whether a deadline is done, overdue or still ahead. */
export function DueChip({ deadline, now }) {
  const { t } = useTranslation();
  const { timeZone, formatRelativeDay, formatRelativeDayTime } = useFormatter();
  const isOverdue = useIsOverdue(deadline, now);
  const { dueAt, done } = deadline;
  if (done) return <StatusChip tone="success" icon="check" label={t('deadlines.done')} />;

  const daysLeft = countDaysBetween(getDayKey(now, timeZone), getDayKey(dueAt, timeZone));
  if (isOverdue) {
    return (
      <StatusChip tone="danger" label={t('deadlines.overdue', { count: Math.abs(daysLeft) })} />
    );
  }
  if (toEpochMs(dueAt) < now) return <StatusChip tone="muted" label={t('deadlines.passed')} />;
  if (daysLeft <= 1) {
    return <StatusChip tone="warning" label={capitalizeText(formatRelativeDayTime(dueAt, now))} />;
  }
  if (daysLeft >= 7)
    return <StatusChip tone="info" label={t('deadlines.daysLeft', { daysLeft })} />;
  return <StatusChip tone="info" label={capitalizeText(formatRelativeDay(dueAt, now))} />;
}
