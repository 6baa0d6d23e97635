import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { MessageText } from '../../Messages/MessageText.jsx';
import { Text } from '../../Theme/Text.jsx';
import { useRoomLabels } from '../useRoomLabels.js';

export function RoomMessageRow({ message }) {
  const { senderId, senderName, body, createdAt, isAnnouncement } = message;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { getPersonLabel } = useRoomLabels();
  const details = [formatTime(createdAt), isAnnouncement && t('screens.liveRoom.chat.toAllRooms')];

  return (
    <View
      collapsable={false}
      style={[styles.row, isAnnouncement && { backgroundColor: colors.warningTint }]}
    >
      <View style={styles.byline}>
        <Text variant="captionStrong" color={isAnnouncement ? 'warning' : 'primary'}>
          {getPersonLabel({ userId: senderId, name: senderName })}
        </Text>
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <MessageText text={body} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, marginHorizontal: SPACING.sm, padding: SPACING.sm, borderRadius: RADIUS.field },
  byline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
