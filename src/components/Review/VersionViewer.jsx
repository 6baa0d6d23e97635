import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { SegmentedControl } from '../Controls/SegmentedControl.jsx';
import { STATUS_APPEARANCES } from '../Documents/appearance.js';
import { PageViewer } from '../Documents/PageViewer.jsx';
import { useDocumentTexts } from '../Documents/useDocumentTexts.js';
import { Banner } from '../Feedback/Banner.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

/** The document under review, with a switch to the version that was rejected before it. */
export function VersionViewer({ review: { document, earlierDocument } }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { describeRejection } = useDocumentTexts();
  const navigation = useNavigation();
  const [selectedId, setSelectedId] = useState(document.id);
  const shownDocument = selectedId === earlierDocument?.id ? earlierDocument : document;

  const openPdfButton = !shownDocument.photos && (
    <IconButton
      icon="file-pdf-box"
      color="onGradient"
      label={t('screens.review.openPdf')}
      onPress={() => navigation.navigate('document-viewer', { document: shownDocument })}
    />
  );

  return (
    <View style={[styles.viewer, { backgroundColor: colors.viewer }]}>
      {shownDocument.fileKey ? (
        <PageViewer
          key={shownDocument.id}
          document={shownDocument}
          initialPageNumber={shownDocument.rejectedPages[0]}
          tools={openPdfButton}
        />
      ) : (
        <View style={styles.noFile}>
          <Icon name="file-hidden" size={48} color="onGradientMuted" />
          <Text color="onGradient" align="center">
            {t('screens.review.noFile')}
          </Text>
        </View>
      )}
      {shownDocument.status === 'rejected' && (
        <View style={[contentStyles.column, styles.reason]}>
          <Banner
            {...STATUS_APPEARANCES.rejected}
            message={`${t(`rejectTitles.${shownDocument.rejectCode}`)}\n${describeRejection(shownDocument)}`}
          />
        </View>
      )}
      {earlierDocument && (
        <View style={styles.versions}>
          <SegmentedControl
            label={t('screens.review.versions')}
            options={[document, earlierDocument].map(({ id, version }) => ({
              value: id,
              label: t('screens.review.version', { version }),
            }))}
            value={selectedId}
            onChange={setSelectedId}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flexGrow: 1 },
  versions: { alignItems: 'center', paddingBottom: SPACING.xs, paddingHorizontal: SPACING.sm },
  noFile: { alignItems: 'center', gap: SPACING.md, marginVertical: 'auto', padding: SPACING.xl },
  reason: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
