import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { deleteMessage } from '../../store/messaging/actions.js';
import { Button } from '../Controls/Button.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { ButtonRow } from '../Layout/ButtonRow.jsx';
import { Text } from '../Theme/Text.jsx';

export function DeleteMessageForm({ messageId, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run, isPending, error } = useAsyncAction(async () => {
    await dispatch(deleteMessage(messageId));
    onDone();
  });

  return (
    <>
      <Text color="muted">{t('screens.chat.deleteMessage')}</Text>
      <InlineError error={error} />
      <ButtonRow>
        <Button variant="outlined" label={t('actions.cancel')} onPress={onDone} />
        <Button
          variant="danger"
          label={t('screens.chat.deleteConfirm')}
          isPending={isPending}
          onPress={run}
        />
      </ButtonRow>
    </>
  );
}
