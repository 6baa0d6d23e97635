import { getJoinState } from '@larkway/domain/events';
import { canChangeSession } from '@larkway/domain/teaching';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { capitalizeText } from '../../utils/format.js';
import { AgendaRow } from '../Calendar/AgendaRow.jsx';
import { describeEvent, getEventTone } from '../Calendar/eventPresentation.js';
import { JoinButton } from '../Calendar/JoinButton.jsx';
import { IconButton } from '../Controls/IconButton.jsx';
import { StatusChip } from '../Feedback/StatusChip.jsx';

/** A session in its host's list. Its action is Join while the room is open, and Edit before that. */
export function SessionRow({ session, hasDivider }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const openLink = useOpenLink();
  const now = useNow();
  const { id, title, startAt, endAt } = session;
  const joinState = getJoinState(session, now);
  const isCancelled = joinState === 'cancelled';

  const editButton = canChangeSession(session, now) && (
    <IconButton
      icon="calendar-edit-outline"
      color="primary"
      label={t('screens.sessions.edit', { title, day: formatDate(startAt, 'monthDay') })}
      onPress={() => openLink(`sessions/${id}`)}
    />
  );

  return (
    <AgendaRow
      time={formatDate(startAt, 'short')}
      secondaryTime={capitalizeText(formatDate(startAt, 'weekdayShort'))}
      tone={getEventTone(session)}
      title={title}
      subtitle={`${formatTime(startAt)} – ${formatTime(endAt)}\n${describeEvent(session, now, t)}`}
      isStruck={isCancelled}
      mark={isCancelled && <StatusChip tone="danger" label={t('screens.calendar.cancelled')} />}
      action={
        joinState === 'open' ? <JoinButton event={session} style={styles.join} /> : editButton
      }
      hasDivider={hasDivider}
      onPress={() => openLink(`events/${id}`)}
    />
  );
}

const styles = StyleSheet.create({ join: { marginVertical: SPACING.sm, marginRight: SPACING.lg } });
