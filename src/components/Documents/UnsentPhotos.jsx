import { isPdfPage } from '@larkway/domain/documentPages';
import { StyleSheet, View } from 'react-native';
import { PAGE_THUMBNAIL_SIZE } from '../../constants/documents.js';
import { SPACING } from '../../constants/theme.js';
import { getUnsentPageSource } from '../../store/documents/localFiles.js';
import { Thumbnail } from './Thumbnail.jsx';

/** Thumbnails of an unsent document's pages. A PDF has none. */
export function UnsentPhotos({ pages }) {
  if (isPdfPage(pages[0])) return null;
  return (
    <View style={styles.photos}>
      {pages.map((page) => (
        <Thumbnail
          key={page.id}
          source={getUnsentPageSource(page, 'small')}
          size={PAGE_THUMBNAIL_SIZE}
          rotation={page.rotation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
