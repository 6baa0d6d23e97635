import { MAX_REJECT_REASON_LENGTH, REJECT_CODES } from '@larkway/domain/documents';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ChoiceChip } from '../Controls/ChoiceChip.jsx';
import { TextField } from '../Forms/TextField.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Text } from '../Theme/Text.jsx';

/** In a document made from photos, the pages that are not marked carry over to the next version. */
export function RejectionForm({ document, rejection, onChange, onLayout }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { rejectCode, rejectReason, rejectedPages } = rejection;
  const pageNumbers = Array.from({ length: document.pageCount }, (_item, index) => index + 1);
  const hasPreset = Boolean(rejectCode) && rejectCode !== 'other';

  const togglePage = (pageNumber) =>
    onChange({
      ...rejection,
      rejectedPages: rejectedPages.includes(pageNumber)
        ? rejectedPages.filter((rejectedPage) => rejectedPage !== pageNumber)
        : [...rejectedPages, pageNumber],
    });

  return (
    <View onLayout={onLayout} style={{ backgroundColor: colors.surface }}>
      <View style={[contentStyles.column, styles.form]}>
        <Text role="heading" variant="subheading">
          {t('screens.review.reasonTitle')}
        </Text>
        <View role="radiogroup" aria-label={t('screens.review.reasonTitle')} style={styles.chips}>
          {REJECT_CODES.map((code) => (
            <ChoiceChip
              key={code}
              role="radio"
              label={t(`rejectLabels.${code}`)}
              isSelected={code === rejectCode}
              onPress={() => onChange({ ...rejection, rejectCode: code })}
            />
          ))}
        </View>
        {pageNumbers.length > 1 && (
          <View style={!hasLargeText && styles.pageRow}>
            <Text variant="bodyStrong">
              {t(document.photos ? 'screens.review.retakeOnly' : 'screens.review.pagesAtFault')}
            </Text>
            <ScrollView
              horizontal
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.pages}
            >
              {pageNumbers.map((pageNumber) => (
                <ChoiceChip
                  key={pageNumber}
                  label={t('screens.documentPages.page', { pageNumber })}
                  isSelected={rejectedPages.includes(pageNumber)}
                  onPress={() => togglePage(pageNumber)}
                />
              ))}
            </ScrollView>
          </View>
        )}
        <TextField
          multiline
          label={t('screens.review.note')}
          hint={
            hasPreset &&
            t('screens.review.presetHint', { message: t(`rejectMessages.${rejectCode}`) })
          }
          value={rejectReason}
          maxLength={MAX_REJECT_REASON_LENGTH}
          onChangeText={(text) => onChange({ ...rejection, rejectReason: text })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.xs, padding: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  pageRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  pages: { gap: SPACING.sm },
});
