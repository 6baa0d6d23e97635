import { MAX_PHOTO_COUNT } from '@larkway/domain/documentFiles';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { PAGE_THUMBNAIL_SIZE } from '../../constants/documents.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { getUnsentPageSource } from '../../store/documents/localFiles.js';
import { contentStyles } from '../Layout/contentStyles.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';
import { Thumbnail } from './Thumbnail.jsx';

const SELECTION_WIDTH = 3;
const TILE_STEP = PAGE_THUMBNAIL_SIZE.width + 2 * SELECTION_WIDTH + SPACING.xs;

export function PageStrip({ pages, selectedIndex, onSelect, onAdd }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, selectedIndex - 1) * TILE_STEP, animated: false });
  }, [selectedIndex]);

  return (
    <View style={[contentStyles.column, styles.strip]}>
      <ScrollView
        horizontal
        ref={scrollRef}
        style={styles.list}
        contentContainerStyle={styles.tiles}
      >
        {pages.map((page, index) => (
          <TouchableRipple
            key={page.id}
            borderless
            role="radio"
            aria-checked={index === selectedIndex}
            aria-label={t(`screens.documentPages.${page.needsRetake ? 'needsRetake' : 'page'}`, {
              pageNumber: index + 1,
            })}
            onPress={() => onSelect(page.id)}
            style={[
              styles.tile,
              { borderColor: index === selectedIndex ? colors.primary : colors.background },
            ]}
          >
            <View>
              <Thumbnail
                source={getUnsentPageSource(page, 'small')}
                size={PAGE_THUMBNAIL_SIZE}
                rotation={page.rotation}
              />
              <View style={[styles.number, { backgroundColor: colors.scrim }]}>
                <Text variant="label" color="onGradient" maxFontSizeMultiplier={1.3}>
                  {index + 1}
                </Text>
                {page.needsRetake && <Icon name="alert-circle" size={16} color="gold" />}
              </View>
            </View>
          </TouchableRipple>
        ))}
      </ScrollView>
      {pages.length < MAX_PHOTO_COUNT && (
        <TouchableRipple
          borderless
          role="button"
          onPress={onAdd}
          style={[styles.addTile, { borderColor: colors.primary }]}
        >
          <View style={styles.addContent}>
            <Icon name="camera-plus-outline" color="primary" />
            <Text variant="label" color="primary" align="center" maxFontSizeMultiplier={1.3}>
              {t('screens.documentPages.add')}
            </Text>
          </View>
        </TouchableRipple>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.sm },
  list: { flexGrow: 0 },
  tiles: { alignItems: 'center', gap: SPACING.xs },
  tile: { borderWidth: SELECTION_WIDTH, borderRadius: RADIUS.field },
  number: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 3,
    paddingHorizontal: 7,
    borderRadius: RADIUS.round,
  },
  addTile: {
    minWidth: PAGE_THUMBNAIL_SIZE.width,
    maxWidth: 110,
    justifyContent: 'center',
    margin: SELECTION_WIDTH,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.field,
  },
  addContent: { alignItems: 'center', padding: SPACING.sm },
});
