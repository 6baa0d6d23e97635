import { getDayKey, HOUR_MS, toEpochMs } from '@larkway/domain/time';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { InlineError } from '../Feedback/InlineError.jsx';
import { Text } from '../Theme/Text.jsx';
import { MessageBubble } from './MessageBubble.jsx';
import { TimeSeparator } from './TimeSeparator.jsx';

function describeRefusal({ t, translateError, translateFieldError }, error) {
  const bodyError = error.fields?.body;
  const reason = bodyError ? translateFieldError(bodyError) : translateError(error);
  return `${t('screens.chat.notSent')}. ${reason}`;
}

export const MessageRow = memo(function MessageRow({ previousMessage, isGroup, ...bubbleProps }) {
  const { message, senderName, isOwn } = bubbleProps;
  const translator = useTranslation();
  const { timeZone } = useFormatter();
  const hasLargeText = useHasLargeText();

  const previousInstant = previousMessage?.createdAt ?? 0;
  const startsDay = getDayKey(message.createdAt, timeZone) !== getDayKey(previousInstant, timeZone);
  const followsPause = toEpochMs(message.createdAt) - toEpochMs(previousInstant) >= HOUR_MS;
  const hasSeparator = startsDay || followsPause;
  const isNewSender = hasSeparator || previousMessage.senderId !== message.senderId;

  return (
    <View style={styles.row}>
      {hasSeparator && <TimeSeparator instant={message.createdAt} hasDay={startsDay} />}
      {isGroup && !isOwn && isNewSender && (
        <Text aria-hidden variant="label" color="muted" numberOfLines={1} style={styles.sender}>
          {senderName}
        </Text>
      )}
      <MessageBubble {...bubbleProps} />
      {message.error && (
        <View style={[styles.error, !hasLargeText && styles.indented]}>
          <InlineError message={describeRefusal(translator, message.error)} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingBottom: 6 },
  sender: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: 2 },
  error: { paddingVertical: SPACING.xs },
  indented: { marginLeft: '22%' },
});
