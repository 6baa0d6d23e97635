import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import {
  selectHandPosition,
  selectHasPollToAnswer,
  selectIsHost,
  selectUnreadMessageCount,
} from '../../../store/live/selectors.js';
import { useServices } from '../../../store/services.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { ControlButton } from '../ControlButton.jsx';
import { useDeviceToggle } from '../Devices/useDeviceToggle.js';
import { useRoomSession } from '../RoomSessionContext.js';

// The window width, at a font scale of 1, that six labels need.
const MIN_SINGLE_ROW_WIDTH = 310;

export function ControlBar({ panelName, onTogglePanel, onLeave }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { userId } = useServices();
  const { sendCommand } = useRoomSession();
  const microphone = useDeviceToggle('microphone');
  const camera = useDeviceToggle('camera');
  const isHost = useSelector(selectIsHost);
  const isHandRaised = useSelector(selectHandPosition) > 0;
  const unreadCount = useSelector(selectUnreadMessageCount);
  const hasPollToAnswer = useSelector(selectHasPollToAnswer);
  const style = width / fontScale < MIN_SINGLE_ROW_WIDTH ? styles.wideControl : styles.control;

  const getDeviceProps = ({ icon, isOn, isBlocked, toggle }) => ({
    icon,
    style,
    tone: isOn ? 'primary' : 'neutral',
    onPress() {
      toggle();
      if (isBlocked && panelName !== 'devices') onTogglePanel('devices');
    },
  });

  function getPanelProps(name, badgeCount = 0) {
    const label = t(`screens.liveRoom.controls.${name}`);
    return {
      label,
      badgeCount,
      style,
      'aria-label': badgeCount > 0 ? t('tabs.withBadge', { label, badgeCount }) : label,
      'aria-expanded': panelName === name,
      'tone': panelName === name ? 'primary' : 'neutral',
      'onPress': () => onTogglePanel(name),
    };
  }

  const handKey = `screens.liveRoom.controls.${isHandRaised ? 'lowerHand' : 'raiseHand'}`;
  const micKey = `screens.liveRoom.controls.${microphone.isOn ? 'mute' : 'unmute'}`;

  return (
    <View style={[contentStyles.column, styles.bar]}>
      <ControlButton {...getDeviceProps(microphone)} label={t(micKey)} />
      <ControlButton
        {...getDeviceProps(camera)}
        label={t('screens.liveRoom.controls.camera')}
        aria-label={t(`screens.lobby.toggles.camera.${camera.isOn ? 'on' : 'off'}.action`)}
      />
      {isHost ? (
        <ControlButton icon="view-grid" {...getPanelProps('breakouts')} />
      ) : (
        <ControlButton
          icon="hand-back-right"
          tone={isHandRaised ? 'gold' : 'neutral'}
          label={t(`${handKey}.short`)}
          aria-label={t(`${handKey}.full`)}
          style={style}
          onPress={() =>
            isHandRaised ? sendCommand('hand:lower', { userId }) : sendCommand('hand:raise')
          }
        />
      )}
      <ControlButton icon="message-text" {...getPanelProps('chat', unreadCount)} />
      <ControlButton
        icon="poll"
        {...getPanelProps('polls', hasPollToAnswer && panelName !== 'polls' ? 1 : 0)}
      />
      <ControlButton
        icon="phone-hangup"
        tone="danger"
        label={t('screens.liveRoom.controls.leave')}
        style={style}
        onPress={onLeave}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  control: { flexGrow: 1 },
  wideControl: { flexGrow: 1, width: '33%' },
});
