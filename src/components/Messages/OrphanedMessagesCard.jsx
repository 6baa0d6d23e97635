import { useDispatch, useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import {
  discardOrphanedMessages,
  selectOrphanedMessages,
} from '../../store/messaging/orphanedMessages.js';
import { Button } from '../Controls/Button.jsx';
import { ConfirmButton } from '../Dialogs/ConfirmButton.jsx';
import { ButtonRow } from '../Layout/ButtonRow.jsx';
import { Card } from '../Layout/Card.jsx';
import { describeMessage } from './labels.js';
import { MessageQuote } from './MessageQuote.jsx';
import { useCopyText } from './useCopyText.js';

/** What the user wrote for chats that no longer take messages. Renders nothing if there is none. */
export function OrphanedMessagesCard({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const messages = useSelector(selectOrphanedMessages);
  if (messages.length === 0) return null;
  const body = messages.map((message) => describeMessage(t, message)).join('\n');

  return (
    <Card
      isPadded
      icon="alert-circle"
      iconColor="danger"
      title={t('screens.chat.notSent')}
      subtitle={t('screens.messages.orphaned.message')}
      style={style}
    >
      <MessageQuote message={{ kind: 'text', body }} numberOfLines={6} />
      <ButtonRow>
        <ConfirmButton
          variant="textDanger"
          label={t('screens.chat.discard')}
          dialog={{
            title: t('screens.messages.orphaned.discardTitle'),
            message: t('screens.messages.orphaned.discardMessage'),
            confirmLabel: t('screens.chat.discard'),
            isDestructive: true,
          }}
          onConfirm={() => dispatch(discardOrphanedMessages())}
        />
        <Button
          variant="tonal"
          icon="content-copy"
          label={t('screens.chat.copy')}
          onPress={() => copyText(body)}
        />
      </ButtonRow>
    </Card>
  );
}
