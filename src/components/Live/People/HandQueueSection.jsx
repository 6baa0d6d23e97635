import { findParticipant } from '@larkway/domain/liveRooms';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectIsHost, selectRoom } from '../../../store/live/selectors.js';
import { IconButton } from '../../Controls/IconButton.jsx';
import { CommandButton } from '../CommandButton.jsx';
import { HandBadge } from '../Grid/HandBadge.jsx';
import { useRoomSession } from '../RoomSessionContext.js';
import { useRoomLabels } from '../useRoomLabels.js';
import { PeopleSection } from './PeopleSection.jsx';
import { PersonRow } from './PersonRow.jsx';

export function HandQueueSection() {
  const { t } = useTranslation();
  const { sendCommand } = useRoomSession();
  const { getRoomName } = useRoomLabels();
  const room = useSelector(selectRoom);
  const isHost = useSelector(selectIsHost);
  const participants = room.handQueue.map((userId) => findParticipant(room, userId));
  if (participants.length === 0) return null;

  const lowerAllButton = (
    <CommandButton
      variant="text"
      label={t('screens.liveRoom.people.lowerAll')}
      eventName="hand:lower-all"
    />
  );

  return (
    <PeopleSection
      testID="hand-queue"
      title={t('screens.liveRoom.people.raisedHands')}
      action={isHost && lowerAllButton}
    >
      {participants.map((person, index) => (
        <PersonRow
          key={person.userId}
          person={person}
          subtitle={room.breakoutActive && getRoomName(person.breakoutRoomId)}
        >
          <HandBadge position={index + 1} style={!isHost && styles.lastControl} />
          {isHost && (
            <IconButton
              icon="hand-back-right-off-outline"
              label={t('screens.liveRoom.people.lowerHand', { name: person.name })}
              onPress={() => sendCommand('hand:lower', { userId: person.userId })}
            />
          )}
        </PersonRow>
      ))}
    </PeopleSection>
  );
}

const styles = StyleSheet.create({ lastControl: { marginRight: SPACING.sm } });
