import { FlatList, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { PagePreview } from './PagePreview.jsx';

/** A row of a document's pages. Only those near the screen are downloaded. */
export function PageCarousel({ document, onOpenPage }) {
  const { colors } = useTheme();
  return (
    <FlatList
      horizontal
      data={Array.from({ length: document.pageCount }, (_item, index) => index + 1)}
      keyExtractor={(pageNumber) => `${document.id}/${pageNumber}`}
      renderItem={({ item: pageNumber }) => (
        <PagePreview
          document={document}
          pageNumber={pageNumber}
          onPress={() => onOpenPage(pageNumber)}
        />
      )}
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
});
