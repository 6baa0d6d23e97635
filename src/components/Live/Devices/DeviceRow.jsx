import { useState } from 'react';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { BottomSheet } from '../../Dialogs/BottomSheet.jsx';
import { RadioGroup } from '../../Forms/RadioGroup.jsx';
import { ListRow } from '../../Layout/ListRow.jsx';
import { Icon } from '../../Theme/Icon.jsx';
import { useMediaState, useRoomSession } from '../RoomSessionContext.js';

const ICONS = {
  camera: 'camera-outline',
  microphone: 'microphone-outline',
  speaker: 'volume-high',
};

/** Shows the selected device of one `kind`, and offers the others when there are any. */
export function DeviceRow({ kind, devices, hasDivider }) {
  const { t } = useTranslation();
  const { media } = useRoomSession();
  const selectedId = useMediaState('selectedDeviceIds')[kind];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const kindLabel = t(`screens.lobby.deviceKinds.${kind}`);
  const options = devices.map(({ id, label, type }) => ({
    value: id,
    label: label || t(`screens.lobby.deviceTypes.${type === 'default' ? kind : type}`),
  }));
  const selectedOption = options.find(({ value }) => value === selectedId) ?? options[0];

  function selectDevice(id) {
    media.selectDevice(kind, id);
    setIsSheetOpen(false);
  }

  const pickerProps = options.length > 1 && {
    'aria-label': `${kindLabel}: ${selectedOption.label}`,
    'trailing': <Icon name="menu-down" />,
    'onPress': () => setIsSheetOpen(true),
  };

  return (
    <>
      <ListRow
        icon={ICONS[kind]}
        title={selectedOption.label}
        hasDivider={hasDivider}
        {...pickerProps}
      />
      {isSheetOpen && (
        <BottomSheet title={kindLabel} onClose={() => setIsSheetOpen(false)}>
          <RadioGroup
            label={kindLabel}
            options={options}
            value={selectedOption.value}
            onChange={selectDevice}
          />
        </BottomSheet>
      )}
    </>
  );
}
