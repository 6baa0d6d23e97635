import { useDispatch, useSelector } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectIsSoundOnly, setSoundOnly } from '../../../store/live/controlsSlice.js';
import { SwitchRow } from '../../Controls/SwitchRow.jsx';
import { Card } from '../../Layout/Card.jsx';
import { useMediaState } from '../RoomSessionContext.js';
import { DeviceRow } from './DeviceRow.jsx';

const DEVICE_KINDS = ['camera', 'microphone', 'speaker'];

export function DevicesCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const devices = useMediaState('devices');
  const isSoundOnly = useSelector(selectIsSoundOnly);
  const kinds = DEVICE_KINDS.filter((kind) => devices[kind].length > 0);
  return (
    <Card>
      {kinds.map((kind, index) => (
        <DeviceRow key={kind} kind={kind} devices={devices[kind]} hasDivider={index > 0} />
      ))}
      <SwitchRow
        icon="headphones"
        title={t('screens.lobby.soundOnly')}
        subtitle={t('screens.lobby.soundOnlyHint')}
        hasDivider={kinds.length > 0}
        isOn={isSoundOnly}
        onChange={(value) => dispatch(setSoundOnly(value))}
      />
    </Card>
  );
}
