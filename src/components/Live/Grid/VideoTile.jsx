import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectHandPosition } from '../../../store/live/selectors.js';
import { useServices } from '../../../store/services.js';
import { Avatar } from '../../Feedback/Avatar.jsx';
import { Icon } from '../../Theme/Icon.jsx';
import { Text } from '../../Theme/Text.jsx';
import { useMediaState } from '../RoomSessionContext.js';
import { useRoomLabels } from '../useRoomLabels.js';
import { FlipCameraButton } from './FlipCameraButton.jsx';
import { HandBadge } from './HandBadge.jsx';

// Below this height a nameplate in large text would cover a full-size avatar.
const MIN_REGULAR_HEIGHT = 152;

export function VideoTile({ participant, frame }) {
  const { userId, name, isMicOn, isCameraOn } = participant;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const services = useServices();
  const { VideoView } = services.device;
  const label = useRoomLabels().getPersonLabel(participant);
  const handPosition = useSelector((state) => selectHandPosition(state, userId));
  const localStream = useMediaState('localStream');
  const remoteStream = useMediaState('videoStreams')[userId];
  const isFrontCamera = useMediaState('isFrontCamera');
  const isSpeaking = useMediaState('speakerIds').includes(userId) && isMicOn;
  const isOwn = userId === services.userId;
  const stream = isOwn ? localStream : isCameraOn && remoteStream;
  const micIcon = isMicOn ? 'microphone' : 'microphone-off';
  const isCompact = frame.height < MIN_REGULAR_HEIGHT;

  const description = [
    label,
    !isMicOn && t('screens.liveRoom.muted'),
    isSpeaking && t('screens.liveRoom.speaking'),
    handPosition > 0 && t('screens.liveRoom.handPosition', { position: handPosition }),
  ];

  return (
    <View style={[styles.cell, frame]}>
      <View
        accessible
        role="img"
        aria-label={description.filter(Boolean).join(', ')}
        testID={`tile-${userId}`}
        style={[styles.tile, isCompact && styles.compactTile, { backgroundColor: colors.surface }]}
      >
        <Avatar name={name} size={isCompact ? 36 : 60} />
        {stream && (
          <VideoView
            testID={`video-${userId}`}
            stream={stream}
            isMirrored={isOwn && isFrontCamera}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isSpeaking && <View style={[styles.speakingOutline, { borderColor: colors.primary }]} />}
        {handPosition > 0 && <HandBadge position={handPosition} style={styles.hand} />}
        <View style={[styles.nameplate, { backgroundColor: colors.scrim }]}>
          <Icon
            name={isSpeaking ? 'waveform' : micIcon}
            size={14}
            color={isSpeaking ? 'primary' : 'text'}
          />
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.name}>
            {label}
          </Text>
        </View>
      </View>
      {isOwn && stream && <FlipCameraButton style={styles.flip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', padding: SPACING.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  compactTile: { paddingBottom: SPACING.xl },
  speakingOutline: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: RADIUS.card },
  hand: { position: 'absolute', top: 6, right: 6 },
  flip: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  nameplate: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '92%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  name: { flexShrink: 1 },
});
