import { useSelector } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectRoomIds } from '../../../store/live/selectors.js';
import { BottomSheet } from '../../Dialogs/BottomSheet.jsx';
import { RadioGroup } from '../../Forms/RadioGroup.jsx';
import { useRoomSession } from '../RoomSessionContext.js';
import { useRoomLabels } from '../useRoomLabels.js';

export function MovePersonSheet({ person, onClose }) {
  const { t } = useTranslation();
  const { sendCommand } = useRoomSession();
  const { getRoomName } = useRoomLabels();
  const roomIds = useSelector(selectRoomIds);
  const title = t('screens.liveRoom.breakouts.movePerson', { name: person.name });

  function movePerson(breakoutRoomId) {
    sendCommand('breakout:assign', { userId: person.userId, breakoutRoomId });
    onClose();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <RadioGroup
        label={title}
        options={roomIds.map((id) => ({ value: id, label: getRoomName(id) }))}
        value={person.breakoutRoomId}
        onChange={movePerson}
      />
    </BottomSheet>
  );
}
