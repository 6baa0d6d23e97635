import { getDayKey, toEpochMs } from '@larkway/domain/time';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { StatusChip } from '../Feedback/StatusChip.jsx';
import { AgendaRow } from './AgendaRow.jsx';
import { describeEvent, getEventTone } from './eventPresentation.js';
import { JoinButton } from './JoinButton.jsx';
import { useClockSelector } from './useClockSelector.js';

/** Opens the event's details. With `dayKey`, a start or end on another day shows as that date. */
export function EventRow({
  event,
  dayKey,
  isOverlapping = false,
  hasDivider = false,
  Row = AgendaRow,
}) {
  const { t } = useTranslation();
  const { timeZone, formatTime, formatDate } = useFormatter();
  const openLink = useOpenLink();
  const subtitle = useClockSelector((now) => describeEvent(event, now, t));
  const isCancelled = Boolean(event.cancelledAt);
  const isOnDay = (epochMs) => !dayKey || getDayKey(epochMs, timeZone) === dayKey;

  return (
    <Row
      time={isOnDay(event.startAt) ? formatTime(event.startAt) : formatDate(event.startAt, 'short')}
      secondaryTime={
        isOnDay(toEpochMs(event.endAt) - 1)
          ? formatTime(event.endAt)
          : formatDate(event.endAt, 'short')
      }
      tone={getEventTone(event)}
      title={event.title}
      subtitle={subtitle}
      isStruck={isCancelled}
      mark={
        (isCancelled && <StatusChip tone="danger" label={t('screens.calendar.cancelled')} />) ||
        (isOverlapping && <StatusChip tone="warning" label={t('screens.calendar.overlaps')} />)
      }
      action={event.liveRoomId && <JoinButton event={event} style={styles.join} />}
      hasDivider={hasDivider}
      onPress={() => openLink(`events/${event.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  join: { marginVertical: SPACING.sm, marginLeft: -SPACING.sm, marginRight: SPACING.lg },
});
