import { listOccupants } from '@larkway/domain/breakouts';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import {
  selectOwnBreakoutRoomId,
  selectRoom,
  selectRoomIds,
} from '../../../store/live/selectors.js';
import { CommandButton } from '../CommandButton.jsx';
import { PanelContent } from '../PanelContent.jsx';
import { useRoomLabels } from '../useRoomLabels.js';
import { HandQueueSection } from './HandQueueSection.jsx';
import { ParticipantRow } from './ParticipantRow.jsx';
import { PeopleSection } from './PeopleSection.jsx';
import { PersonRow } from './PersonRow.jsx';

export function PeoplePanel() {
  const { t } = useTranslation();
  const { getRoomName } = useRoomLabels();
  const { participants, removedPeople } = useSelector(selectRoom);
  const ownRoomId = useSelector(selectOwnBreakoutRoomId);
  const roomIds = [...new Set([ownRoomId, ...useSelector(selectRoomIds)])];

  return (
    <PanelContent isPadded={false}>
      <HandQueueSection />
      {roomIds.map((roomId) => {
        const occupants = listOccupants(participants, roomId);
        if (occupants.length === 0) return null;
        return (
          <PeopleSection
            key={roomId ?? 'main'}
            title={`${getRoomName(roomId)} · ${occupants.length}`}
          >
            {occupants.map((participant) => (
              <ParticipantRow key={participant.userId} participant={participant} />
            ))}
          </PeopleSection>
        );
      })}
      {removedPeople.length > 0 && (
        <PeopleSection title={t('screens.liveRoom.people.removed')}>
          {removedPeople.map((person) => (
            <PersonRow key={person.userId} person={person}>
              <CommandButton
                variant="text"
                label={t('screens.liveRoom.people.readmit')}
                eventName="participant:readmit"
                payload={{ userId: person.userId }}
              />
            </PersonRow>
          ))}
        </PeopleSection>
      )}
    </PanelContent>
  );
}
