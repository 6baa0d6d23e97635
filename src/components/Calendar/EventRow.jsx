import { getDayKey, toEpochMs } from '@larkway/domain/time';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { StatusChip } from '../Feedback/StatusChip.jsx';
import { AgendaRow } from './AgendaRow.jsx';
import { describeEvent, getEventTone } from './eventPresentation.js';
import { JoinButton } from './JoinButton.jsx';
import { useClockSelector } from './useClockSelector.js';

const MIN_LABELLED_JOIN_WIDTH = 350;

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
  const { width } = useWindowDimensions();
  // With large text, Join is below the row and has room for its label.
  const isJoinCompact = !useHasLargeText() && width < MIN_LABELLED_JOIN_WIDTH;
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
      action={
        event.liveRoomId && (
          <JoinButton event={event} isCompact={isJoinCompact} style={styles.join} />
        )
      }
      hasDivider={hasDivider}
      onPress={() => openLink(`events/${event.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  join: { marginVertical: SPACING.sm, marginLeft: -SPACING.sm, marginRight: SPACING.lg },
});
