import { listRetakePageNumbers } from '@larkway/domain/documents';
import { FlatList, Image, Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { getPageSource } from '../../store/documents/localFiles.js';
import { contentStyles } from '../Layout/contentStyles.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';
import { FileView } from './FileView.jsx';

/** A row of a document's pages. Only those near the screen are downloaded. */
export function PageCarousel({ document, onOpenPage }) {
  const { id, pageCount } = document;
  const retakeNumbers = listRetakePageNumbers(document);
  const { colors } = useTheme();
  const { t } = useTranslation();

  const renderPage = ({ item: pageNumber }) => (
    <View style={styles.page}>
      <FileView source={getPageSource(id, pageNumber, 'small')}>
        {(uri) => (
          <Pressable
            role="button"
            onPress={() => onOpenPage(pageNumber)}
            style={({ pressed }) => [contentStyles.fill, pressed && styles.pressed]}
          >
            <Image source={{ uri }} resizeMode="contain" style={contentStyles.fill} />
            <View style={[styles.caption, { backgroundColor: colors.scrim }]}>
              {retakeNumbers.includes(pageNumber) ? (
                <Icon name="alert-circle" size={16} color="gold" />
              ) : (
                <Icon name="magnify-plus-outline" size={16} color="onGradient" />
              )}
              <Text variant="label" color="onGradient" maxFontSizeMultiplier={1.3}>
                {t('screens.documentViewer.page', { pageNumber, pageCount })}
              </Text>
            </View>
          </Pressable>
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
      initialNumToRender={2}
      windowSize={2}
      style={[styles.list, { backgroundColor: colors.viewer }]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, borderRadius: RADIUS.card },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
  page: { width: 228, height: 172 },
  pressed: { opacity: 0.7 },
  caption: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.round,
  },
});
