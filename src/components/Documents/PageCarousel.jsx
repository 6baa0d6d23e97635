import { listRetakePageNumbers } from '@larkway/domain/documents';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { getPageSource } from '../../store/documents/localFiles.js';
import { FileView } from './FileView.jsx';
import { PagePreview } from './PagePreview.jsx';

const PAGE_HEIGHT = 164;

/** A row of a document's pages. Only those near the screen are downloaded. */
export function PageCarousel({ document, onOpenPage }) {
  const { id, pageCount } = document;
  const { colors } = useTheme();
  const retakeNumbers = listRetakePageNumbers(document);

  const renderPage = ({ item: pageNumber }) => (
    <View style={styles.page}>
      <FileView source={getPageSource(id, pageNumber, 'small')}>
        {(uri) => (
          <PagePreview
            uri={uri}
            height={PAGE_HEIGHT}
            pageNumber={pageNumber}
            pageCount={pageCount}
            needsRetake={retakeNumbers.includes(pageNumber)}
            onPress={() => onOpenPage(pageNumber)}
          />
        )}
      </FileView>
    </View>
  );

  return (
    <FlatList
      horizontal
      data={Array.from({ length: pageCount }, (_item, index) => index + 1)}
      keyExtractor={(pageNumber) => `${id}/${pageNumber}`}
      renderItem={renderPage}
      initialNumToRender={3}
      windowSize={2}
      style={[styles.list, { backgroundColor: colors.viewer }]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, borderRadius: RADIUS.card },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
  page: { minWidth: 120, minHeight: PAGE_HEIGHT, alignItems: 'center' },
});
