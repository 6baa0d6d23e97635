import { MAX_MESSAGE_LENGTH } from '@larkway/domain/messages';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { sendMessage } from '../../store/messaging/actions.js';
import { selectDraft, setDraft } from '../../store/messaging/drafts.js';
import { MAX_OUTBOX_SIZE, selectOutbox } from '../../store/messaging/outbox.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { Text } from '../Theme/Text.jsx';
import { ComposerInput } from './ComposerInput.jsx';
import { GifPickerSheet } from './GifPickerSheet.jsx';

const COUNTDOWN_LENGTH = 200;

export function Composer({ conversationId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector((state) => selectDraft(state, conversationId));
  const isOutboxFull = useSelector((state) => selectOutbox(state).length >= MAX_OUTBOX_SIZE);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const body = draft.trim();
  const remainingLength = MAX_MESSAGE_LENGTH - body.length;
  const isTooLong = remainingLength < 0;
  const updateDraft = (text) => dispatch(setDraft({ conversationId, text }));

  function sendText() {
    dispatch(sendMessage({ conversationId, kind: 'text', body }));
    updateDraft('');
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function sendGif(gifId) {
    dispatch(sendMessage({ conversationId, kind: 'gif', body: gifId }));
    setIsPickerOpen(false);
  }

  return (
    <>
      {isOutboxFull && <InlineError message={t('screens.chat.outboxFull')} />}
      {isTooLong && (
        <InlineError message={t('screens.chat.tooLong', { count: -remainingLength })} />
      )}
      {!isTooLong && remainingLength <= COUNTDOWN_LENGTH && (
        <Text aria-live="polite" variant="caption" color="muted" align="right">
          {t('screens.chat.remaining', { count: remainingLength })}
        </Text>
      )}
      <View style={styles.row}>
        <IconButton
          icon="file-gif-box"
          iconSize={34}
          label={t('screens.gifs.title')}
          color="primary"
          disabled={isOutboxFull}
          onPress={openPicker}
          style={styles.gifButton}
        />
        <ComposerInput value={draft} onChangeText={updateDraft} />
        <IconButton
          icon="send"
          label={t('screens.chat.send')}
          color="onPrimary"
          background="primary"
          disabled={!body || isTooLong || isOutboxFull}
          onPress={sendText}
        />
      </View>
      {isPickerOpen && <GifPickerSheet onSelect={sendGif} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  gifButton: { marginHorizontal: -SPACING.sm + 1 },
});
