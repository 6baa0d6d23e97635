import { MINUTE_MS, toEpochMs } from '@larkway/domain/time';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import {
  MAX_HEADER_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '../../../constants/theme.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { useNow } from '../../../hooks/useNow.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectOwnBreakoutRoomId, selectRoom } from '../../../store/live/selectors.js';
import { IconButton } from '../../Controls/IconButton.jsx';
import { contentStyles } from '../../Layout/contentStyles.js';
import { Icon } from '../../Theme/Icon.jsx';
import { Text } from '../../Theme/Text.jsx';
import { useRoomLabels } from '../useRoomLabels.js';

export function RoomHeader({ event, onTogglePanel }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const roomName = useRoomLabels().getRoomName(useSelector(selectOwnBreakoutRoomId));
  const peopleCount = useSelector(selectRoom).participants.length;
  const minutes = Math.floor((useNow() - toEpochMs(event.startAt)) / MINUTE_MS);
  const timeText =
    minutes < 0
      ? t('screens.liveRoom.startsIn', { minutes: -minutes })
      : t('screens.liveRoom.elapsed', { minutes });

  return (
    <View style={styles.header}>
      <View style={contentStyles.fill}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {event.title}
        </Text>
        <Text
          testID="live-room-name"
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {hasLargeText ? roomName : `${roomName} · ${timeText}`}
        </Text>
      </View>
      <IconButton
        icon="tune-variant"
        label={t('screens.liveRoom.panels.devices')}
        onPress={() => onTogglePanel('devices')}
      />
      <Pressable
        role="button"
        aria-label={t('screens.liveRoom.peopleWithCount', { peopleCount })}
        onPress={() => onTogglePanel('people')}
        style={styles.peopleTarget}
      >
        {({ pressed }) => (
          <View
            style={[
              styles.people,
              {
                backgroundColor: pressed ? colors.mutedTint : colors.surface,
                borderColor: colors.divider,
              },
            ]}
          >
            <Icon name="account-multiple" size={18} />
            <Text variant="captionStrong" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {peopleCount}
            </Text>
          </View>
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  peopleTarget: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  people: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
