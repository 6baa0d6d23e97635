import { getJoinState } from '@larkway/domain/events';
import { HOUR_MS, MINUTE_MS, toEpochMs } from '@larkway/domain/time';

/** The theme tone of each event kind, and of the other entries of a day. */
export const KIND_TONES = {
  class: 'primary',
  live: 'info',
  orientation: 'success',
  personal: 'personal',
  deadline: 'warning',
  holiday: 'muted',
};

function describeTiming(event, now, t) {
  const waitMs = toEpochMs(event.startAt) - now;
  if (event.cancelledAt || event.endedAt || waitMs >= HOUR_MS) return null;
  if (waitMs > 0) return t('screens.calendar.startsIn', { count: Math.ceil(waitMs / MINUTE_MS) });
  const isUnderWay = now < toEpochMs(event.endAt) || getJoinState(event, now) === 'open';
  return isUnderWay ? t('screens.calendar.happeningNow') : null;
}

/** Returns a subtitle such as "MAT 110 · in 8 min" or "Live · ENG 101". */
export function describeEvent(event, now, t) {
  const kindLabel = event.kind !== 'class' && t(`screens.calendar.kinds.${event.kind}`);
  return [kindLabel, event.courseCode, describeTiming(event, now, t)].filter(Boolean).join(' · ');
}
