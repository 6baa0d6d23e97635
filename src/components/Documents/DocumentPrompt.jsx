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

/** What is wrong with a checklist item, if anything, and the button that fixes it. */
export function DocumentPrompt({ item: { requirement, status, document, upload }, onCorrect }) {
  const { t, translateError } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const { describeAdvice, describeRejection } = useDocumentTexts();

  const renderPrompt = ({ headline, message }, buttonProps) => (
    <View aria-live="polite" style={styles.prompt}>
      <View>
        {headline && <Text variant="bodyStrong">{headline}</Text>}
        <Text>{message}</Text>
      </View>
      <Button {...buttonProps} />
    </View>
  );

  if (upload?.status === 'queued') return null;
  const errorMessage = upload?.errorCode && translateError({ code: upload.errorCode });
  if (upload?.status === 'failed') {
    return renderPrompt(
      isOnline
        ? { headline: t('screens.documents.kept'), message: errorMessage }
        : { headline: t('states.youAreOffline'), message: t('screens.documents.sendsWhenOnline') },
      {
        icon: 'refresh',
        label: t('actions.retry'),
        onPress: () => dispatch(queueUpload(requirement.type)),
      }
    );
  }
  const openEditor = () => navigation.navigate('document-pages', { requirement });
  if (errorMessage) {
    return renderPrompt(
      { headline: t('screens.documents.refused'), message: errorMessage },
      { icon: 'pencil', label: t('screens.documents.fix'), onPress: openEditor }
    );
  }
  if (upload) {
    return renderPrompt(
      { message: t('screens.documents.kept') },
      { icon: 'send', label: t('screens.documents.finish'), onPress: openEditor }
    );
  }
  if (status === 'rejected') {
    return renderPrompt(
      { message: describeRejection(document) },
      {
        icon: 'camera-retake',
        label: t('screens.documents.uploadAgain'),
        onPress: onCorrect,
      }
    );
  }

  const advice = describeAdvice(document);
  if (!advice) return null;
  return renderPrompt(
    { headline: advice, message: t('photoAdvice.hint') },
    {
      variant: 'outlined',
      icon: 'camera-retake-outline',
      label: t('screens.documentPages.retake'),
      onPress: onCorrect,
    }
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
