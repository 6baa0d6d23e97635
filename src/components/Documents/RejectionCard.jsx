import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Pip } from '../Brand/Pip.jsx';
import { Button } from '../Controls/Button.jsx';
import { Text } from '../Theme/Text.jsx';
import { useDocumentTexts } from './useDocumentTexts.js';
import { usePendingDeadline } from './usePendingDeadline.js';

export function RejectionCard({ item }) {
  const { document } = item;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { describeDeadline, describeRejection } = useDocumentTexts();
  const deadline = usePendingDeadline(item);
  const openLink = useOpenLink();
  const { rejectCode, rejectedPages, photos } = document;

  return (
    <View style={[styles.card, { backgroundColor: colors.dangerTint }]}>
      <Pip mood="worried" size={52} />
      <View style={styles.texts}>
        <Text role="heading" variant="subheading" color="danger">
          {t(`rejectTitles.${rejectCode}`)}
        </Text>
        <Text>{describeRejection(document)}</Text>
        {rejectedPages.length > 0 && (
          <Text variant="captionStrong">
            {t(photos ? 'screens.document.pagesToRetake' : 'screens.document.pagesAtFault', {
              count: rejectedPages.length,
              pageNumbers: rejectedPages.join(', '),
            })}
          </Text>
        )}
        {deadline && <Text variant="captionStrong">{describeDeadline(deadline)}</Text>}
        <Button
          variant="text"
          icon="message-text-outline"
          label={t('screens.document.askAdvisor')}
          onPress={() => openLink('messages/advisor')}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, gap: 2 },
  button: { alignSelf: 'flex-start', marginLeft: -SPACING.md },
});
