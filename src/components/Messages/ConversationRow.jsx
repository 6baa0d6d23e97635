import { findMember } from '@larkway/domain/conversations';
import { getDayKey } from '@larkway/domain/time';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useIsBlocked } from '../../store/messaging/endpoints.js';
import { useServices } from '../../store/services.js';
import { capitalizeText } from '../../utils/format.js';
import { CountBadge } from '../Feedback/CountBadge.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Text } from '../Theme/Text.jsx';
import { ConversationAvatar } from './ConversationAvatar.jsx';
import { describeMessage, getConversationTitle, getPersonName } from './labels.js';

function getPreviewPrefix(t, conversation, message, userId) {
  if (message.error) return t('screens.chat.notSent');
  if (!message.id) return t('screens.chat.receipts.sending');
  if (message.deletedAt) return null;
  if (message.senderId === userId) return t('screens.chat.you');
  if (conversation.type === 'direct') return null;
  return getPersonName(t, findMember(conversation, message.senderId));
}

function getPreview(t, { conversation, lastMessage, draft, unreadCount }, userId, isSenderBlocked) {
  const needsAttention = unreadCount > 0 || lastMessage?.error;
  if (draft && !needsAttention) return `${t('screens.messages.draft')}: ${draft}`;
  if (!lastMessage) return t('screens.messages.newGroup');
  if (isSenderBlocked && conversation.type === 'group') return t('screens.chat.blockedMessage');
  const prefix = getPreviewPrefix(t, conversation, lastMessage, userId);
  return [prefix, describeMessage(t, lastMessage)].filter(Boolean).join(': ');
}

/** Takes a row of `selectListRows`, and `now`. */
export const ConversationRow = memo(function ConversationRow({ now, ...row }) {
  const { conversation, lastMessage, instant, unreadCount } = row;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { formatTime, formatRelativeDay, timeZone } = useFormatter();
  const { userId } = useServices();
  const openLink = useOpenLink();
  const hasLargeText = useHasLargeText();
  const isSenderBlocked = useIsBlocked(lastMessage?.senderId);

  const isToday = getDayKey(instant, timeZone) === getDayKey(now, timeZone);
  const time = isToday ? formatTime(instant) : capitalizeText(formatRelativeDay(instant, now));
  const title = getConversationTitle(t, conversation, userId);
  const preview = getPreview(t, row, userId, isSenderBlocked).replace(/\s+/g, ' ');
  const isUnread = unreadCount > 0;
  const readColor = lastMessage?.error ? 'danger' : 'muted';
  const lineCount = hasLargeText ? 2 : 1;

  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => openLink(`messages/${conversation.id}`)}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <View style={styles.content}>
        {!hasLargeText && <ConversationAvatar conversation={conversation} size={48} />}
        <View style={contentStyles.fill}>
          <View style={!hasLargeText && styles.line}>
            <Text
              variant="subheading"
              numberOfLines={lineCount}
              style={!hasLargeText && contentStyles.fill}
            >
              {title}
            </Text>
            <Text
              variant={isUnread ? 'captionStrong' : 'caption'}
              color={isUnread ? 'primary' : 'muted'}
            >
              {time}
            </Text>
          </View>
          <View style={styles.line}>
            <Text
              variant={isUnread ? 'bodyStrong' : 'body'}
              color={isUnread ? 'text' : readColor}
              numberOfLines={lineCount}
              style={contentStyles.fill}
            >
              {preview}
            </Text>
            {isUnread && (
              <View
                role="img"
                aria-label={t('screens.messages.unreadCount', { count: unreadCount })}
              >
                <CountBadge count={unreadCount} />
              </View>
            )}
          </View>
        </View>
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm, borderRadius: RADIUS.card, boxShadow: SHADOWS.card },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 24 },
});
