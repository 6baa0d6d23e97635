import { getDisplayName } from '@larkway/domain/names';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectUser } from '../../../store/account.js';
import { useDevice } from '../../../store/services.js';
import { Avatar } from '../../Feedback/Avatar.jsx';
import { ControlButton } from '../ControlButton.jsx';
import { useDeviceToggle } from '../Devices/useDeviceToggle.js';
import { useMediaState } from '../RoomSessionContext.js';

export function CameraPreview() {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { VideoView } = useDevice();
  const user = useSelector(selectUser);
  const localStream = useMediaState('localStream');
  const isFrontCamera = useMediaState('isFrontCamera');
  const toggles = { microphone: useDeviceToggle('microphone'), camera: useDeviceToggle('camera') };

  return (
    <View style={[styles.preview, { backgroundColor: colors.viewer }]}>
      <View style={styles.placeholder}>
        <Avatar name={getDisplayName(user)} size={88} />
      </View>
      {localStream && (
        <VideoView
          testID="live-preview"
          stream={localStream}
          isMirrored={isFrontCamera}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.toggles}>
        {Object.entries(toggles).map(([kind, { isOn, icon, toggle }]) => {
          const key = `screens.lobby.toggles.${kind}.${isOn ? 'on' : 'off'}`;
          return (
            <ControlButton
              key={kind}
              isOverVideo
              icon={icon}
              tone={isOn ? 'neutral' : 'danger'}
              label={t(`${key}.state`)}
              aria-label={`${t(`${key}.state`)}. ${t(`${key}.action`)}`}
              onPress={toggle}
              style={styles.toggle}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    minHeight: 210,
    maxHeight: 560,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.lg,
  },
  toggles: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.md },
  toggle: { flexShrink: 1, minWidth: 104 },
});
