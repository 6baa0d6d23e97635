import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { dequeueMessage, setMessageError } from '../../store/messaging/outbox.js';
import { useServices } from '../../store/services.js';
import { ListRow } from '../Layout/ListRow.jsx';
import { useCopyText } from './useCopyText.js';

const MenuRow = ({ color, ...rowProps }) => (
  <ListRow hasChevron={false} iconColor={color} titleColor={color} {...rowProps} />
);

export function MessageMenu({ message, onStepChange, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const { userId } = useServices();
  const { id, clientId, error } = message;
  const isOwn = message.senderId === userId;

  function copyMessage() {
    copyText(message.body);
    onDone();
  }

  function retrySending() {
    dispatch(setMessageError({ clientId, error: null }));
    onDone();
  }

  function discardMessage() {
    dispatch(dequeueMessage(clientId));
    onDone();
  }

  return (
    <View style={styles.menu}>
      {error && (
        <MenuRow icon="refresh" title={t('screens.chat.sendAgain')} onPress={retrySending} />
      )}
      {message.kind === 'text' && (
        <MenuRow icon="content-copy" title={t('screens.chat.copy')} onPress={copyMessage} />
      )}
      {error && (
        <MenuRow
          icon="delete-outline"
          color="danger"
          title={t('screens.chat.discard')}
          onPress={discardMessage}
        />
      )}
      {!id && !error && (
        <MenuRow icon="clock-outline" color="muted" title={t('screens.chat.queued')} />
      )}
      {id && isOwn && (
        <MenuRow
          icon="delete-outline"
          color="danger"
          title={t('actions.delete')}
          onPress={() => onStepChange('delete')}
        />
      )}
      {id && !isOwn && (
        <MenuRow
          icon="flag-outline"
          color="danger"
          title={t('screens.chat.report')}
          onPress={() => onStepChange('report')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ menu: { marginHorizontal: -SPACING.lg } });
