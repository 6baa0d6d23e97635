import { listOccupants } from '@larkway/domain/breakouts';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import {
  selectAttendees,
  selectOwnBreakoutRoomId,
  selectRoom,
} from '../../../store/live/selectors.js';
import { IconButton } from '../../Controls/IconButton.jsx';
import { CommandButton } from '../CommandButton.jsx';
import { HandBadge } from '../Grid/HandBadge.jsx';
import { PeopleSection } from '../People/PeopleSection.jsx';
import { PersonRow } from '../People/PersonRow.jsx';
import { useRoomLabels } from '../useRoomLabels.js';

/** One room as its host sees it. A null `breakoutRoomId` is the main room. */
export function BreakoutRoomSection({ breakoutRoomId, onMovePerson }) {
  const { t } = useTranslation();
  const roomName = useRoomLabels().getRoomName(breakoutRoomId);
  const { handQueue } = useSelector(selectRoom);
  const members = listOccupants(useSelector(selectAttendees), breakoutRoomId);
  const isCurrent = useSelector(selectOwnBreakoutRoomId) === breakoutRoomId;
  const actionKey = breakoutRoomId ? 'visit' : 'return';
  const label = t(`screens.liveRoom.breakouts.${isCurrent ? 'current' : actionKey}`);

  const visitButton = (
    <CommandButton
      variant="text"
      label={label}
      aria-label={`${label}: ${roomName}`}
      disabled={isCurrent}
      eventName="breakout:visit"
      payload={{ breakoutRoomId }}
    />
  );

  return (
    <PeopleSection
      title={t('screens.liveRoom.breakouts.roomSize', { roomName, count: members.length })}
      action={visitButton}
    >
      {members.map((person) => (
        <PersonRow key={person.userId} person={person}>
          {handQueue.includes(person.userId) && (
            <HandBadge position={handQueue.indexOf(person.userId) + 1} />
          )}
          <IconButton
            icon="swap-horizontal"
            color="muted"
            label={t('screens.liveRoom.breakouts.movePerson', { name: person.name })}
            onPress={() => onMovePerson(person)}
          />
        </PersonRow>
      ))}
    </PeopleSection>
  );
}
