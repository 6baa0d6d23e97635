import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Text } from '../Theme/Text.jsx';
import { GifImage } from './GifImage.jsx';
import { describeMessage } from './labels.js';
import { MessageText } from './MessageText.jsx';

const BUBBLE_RADIUS = 18;

/** A tap or a long press calls `onPress(message)`. */
export function MessageBubble({ message, senderName, isOwn, isBlocked, onPress }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const bubbleStyle = [styles.bubble, useHasLargeText() && styles.wide];
  const alignment = isOwn ? styles.own : styles.received;

  if (message.deletedAt || isBlocked) {
    return (
      <View style={[bubbleStyle, styles.placeholder, alignment, { borderColor: colors.divider }]}>
        <Text variant="caption" color="muted">
          {t(message.deletedAt ? 'screens.chat.deleted' : 'screens.chat.blockedMessage')}
        </Text>
      </View>
    );
  }

  const isGif = message.kind === 'gif';
  const isFilled = isOwn && !message.error;
  const handlePress = () => onPress(message);
  return (
    <Pressable
      role="group"
      aria-label={`${senderName}, ${formatTime(message.createdAt)}: ${describeMessage(t, message)}`}
      accessibilityHint={t('screens.chat.optionsHint')}
      onPress={handlePress}
      onLongPress={handlePress}
      style={({ pressed }) => [
        isGif ? styles.gif : bubbleStyle,
        alignment,
        { backgroundColor: isFilled ? colors.primary : colors.surface },
        message.error && { backgroundColor: colors.dangerTint },
        pressed && styles.pressed,
      ]}
    >
      {isGif ? (
        <GifImage gifId={message.body} />
      ) : (
        <MessageText
          text={message.body}
          color={isFilled ? 'onPrimary' : 'text'}
          onLinkLongPress={handlePress}
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '78%',
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderRadius: BUBBLE_RADIUS,
  },
  wide: { maxWidth: '92%' },
  placeholder: { borderWidth: 1 },
  gif: { width: 180, borderRadius: BUBBLE_RADIUS },
  own: { alignSelf: 'flex-end' },
  received: { alignSelf: 'flex-start' },
  pressed: { opacity: 0.75 },
});
