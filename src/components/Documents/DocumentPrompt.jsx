import { listPhotoAdvice } from '@larkway/domain/documents';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectIsOnline } from '../../store/connection.js';
import { queueUpload } from '../../store/documents/uploadActions.js';
import { Button } from '../Controls/Button.jsx';
import { Text } from '../Theme/Text.jsx';
import { useDocumentTexts } from './useDocumentTexts.js';

/** The lower part of a DocumentRow: what is wrong with the item, if anything, and the button that fixes it. */
export function DocumentPrompt({ item: { requirement, status, document, upload }, onCorrect }) {
  const { t, translateError } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const { describeRejection } = useDocumentTexts();

  const renderPrompt = (messages, buttonProps) => (
    <View aria-live="polite" style={styles.prompt}>
      <View>
        {messages.map((message) => (
          <Text key={message}>{message}</Text>
        ))}
      </View>
      <Button {...buttonProps} />
    </View>
  );

  if (upload?.status === 'queued') return null;
  const errorMessage = upload?.errorCode && translateError({ code: upload.errorCode });
  if (upload?.status === 'failed') {
    return renderPrompt(
      isOnline
        ? [errorMessage, t('screens.documents.kept')]
        : [t('states.youAreOffline'), t('screens.documents.sendsWhenOnline')],
      {
        icon: 'refresh',
        label: t('actions.retry'),
        onPress: () => dispatch(queueUpload(requirement.type)),
      }
    );
  }
  if (upload) {
    return renderPrompt([errorMessage || t('screens.documents.kept')], {
      icon: 'send',
      label: t('screens.documents.finish'),
      onPress: () => navigation.navigate('document-pages', { requirement }),
    });
  }
  if (status === 'rejected') {
    return renderPrompt([describeRejection(document)], {
      icon: 'camera-retake',
      label: t('screens.documents.uploadAgain'),
      onPress: onCorrect,
    });
  }

  const adviceMessages = listPhotoAdvice(document).map(({ pageNumber, advice }) =>
    t(`photoAdvice.${advice}`, { pageNumber })
  );
  if (adviceMessages.length === 0) return null;
  return renderPrompt([...adviceMessages, t('photoAdvice.hint')], {
    variant: 'outlined',
    icon: 'camera-retake-outline',
    label: t('screens.documentPages.retake'),
    onPress: onCorrect,
  });
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
