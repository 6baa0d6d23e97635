import { isOverdue } from '@larkway/domain/deadlines';
import { needsUpload } from '@larkway/domain/documents';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Pip } from '../Brand/Pip.jsx';
import { Button } from '../Controls/Button.jsx';
import { Text } from '../Theme/Text.jsx';
import { STATUS_APPEARANCES } from './appearance.js';
import { useDocumentTexts } from './useDocumentTexts.js';
import { usePendingDeadline } from './usePendingDeadline.js';

const PIP_MOODS = {
  missing: 'calm',
  uploaded: 'wink',
  under_review: 'thinking',
  accepted: 'glad',
  rejected: 'worried',
};

/** Explains a checklist item's status at the college, and what comes next. */
export function StatusCard({ item, children }) {
  const { requirement, status, document } = item;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { describeDeadline, describeItem, describeRejection } = useDocumentTexts();
  const hasLargeText = useHasLargeText();
  const deadline = usePendingDeadline(item);
  const openLink = useOpenLink();
  const now = useNow();
  const tone = deadline && isOverdue(deadline, now) ? 'danger' : STATUS_APPEARANCES[status].tone;

  const getStatusTexts = () => ({
    title: t(`documentStatuses.${status}`),
    message: t(`screens.document.statusMessages.${status}`),
    details: [describeItem({ requirement, document }, { deadline })],
  });
  const getRejectionTexts = ({ rejectCode, rejectedPages, photos }) => ({
    title: t(`rejectTitles.${rejectCode}`),
    message: describeRejection(document),
    details: [
      rejectedPages.length > 0 &&
        t(photos ? 'screens.document.pagesToRetake' : 'screens.document.pagesAtFault', {
          count: rejectedPages.length,
          pageNumbers: rejectedPages.join(', '),
        }),
      deadline && describeDeadline(deadline),
    ],
  });
  const { title, message, details } =
    status === 'rejected' ? getRejectionTexts(document) : getStatusTexts();

  return (
    <View
      testID="document-status"
      style={[styles.card, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <View style={styles.content}>
        {!hasLargeText && <Pip mood={PIP_MOODS[status]} size={52} />}
        <View style={styles.texts}>
          <Text role="heading" variant="subheading" color={tone}>
            {title}
          </Text>
          <Text>{message}</Text>
          {details.filter(Boolean).map((detail) => (
            <Text key={detail} variant="captionStrong">
              {detail}
            </Text>
          ))}
          {needsUpload(item) && (
            <Button
              variant="outlined"
              icon="message-text-outline"
              label={t('screens.document.askAdvisor')}
              onPress={() => openLink('messages/advisor')}
              style={styles.button}
            />
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  content: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  texts: { flex: 1, gap: 2 },
  button: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
