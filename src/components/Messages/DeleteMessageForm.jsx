import { useDispatch } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import { deleteMessage } from '../../store/messaging/actions.js';
import { SheetConfirmation } from '../Dialogs/SheetConfirmation.jsx';

export function DeleteMessageForm({ messageId, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <SheetConfirmation
      message={t('screens.chat.deleteMessage')}
      confirmLabel={t('screens.chat.deleteConfirm')}
      onConfirm={() => dispatch(deleteMessage(messageId)).then(onDone)}
      onCancel={onDone}
    />
  );
}
