import { BREAKOUT_MODES, MIN_BREAKOUT_ROOMS } from '@larkway/domain/breakouts';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectDraft, setDraft } from '../../../store/live/controlsSlice.js';
import { selectAttendees } from '../../../store/live/selectors.js';
import { RadioGroup } from '../../Forms/RadioGroup.jsx';
import { CommandButton } from '../CommandButton.jsx';
import { PanelContent } from '../PanelContent.jsx';
import { AssignmentPicker } from './AssignmentPicker.jsx';
import { RoomCountStepper } from './RoomCountStepper.jsx';

const DEFAULT_DRAFT = { roomCount: MIN_BREAKOUT_ROOMS, mode: 'auto', roomNumbers: {} };

/** Its draft outlasts the breakouts, so the host can reopen the same groups. */
export function BreakoutsForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const attendees = useSelector(selectAttendees);
  const draft = useSelector((state) => selectDraft(state, 'breakouts')) ?? DEFAULT_DRAFT;
  const { roomCount, mode, roomNumbers } = draft;
  const createFieldSetter = (field) => (value) =>
    dispatch(setDraft({ name: 'breakouts', value: { ...draft, [field]: value } }));

  const assignments = Object.entries(roomNumbers)
    .map(([userId, roomNumber]) => ({ userId, roomNumber }))
    .filter(({ roomNumber }) => roomNumber <= roomCount);

  const modeOptions = BREAKOUT_MODES.map((value) => ({
    value,
    label: t(`screens.liveRoom.breakouts.${value}.label`),
    description: t(`screens.liveRoom.breakouts.${value}.description`, { count: attendees.length }),
  }));

  const createButton = (
    <CommandButton
      label={t('screens.liveRoom.breakouts.create')}
      eventName="breakout:create"
      payload={{ roomCount, mode, assignments }}
    />
  );

  return (
    <PanelContent footer={createButton}>
      <RoomCountStepper value={roomCount} onChange={createFieldSetter('roomCount')} />
      <RadioGroup
        label={t('screens.liveRoom.breakouts.mode')}
        options={modeOptions}
        value={mode}
        onChange={createFieldSetter('mode')}
      />
      {mode === 'manual' && (
        <AssignmentPicker
          attendees={attendees}
          roomCount={roomCount}
          roomNumbers={roomNumbers}
          onChange={createFieldSetter('roomNumbers')}
        />
      )}
    </PanelContent>
  );
}
