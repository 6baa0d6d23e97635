import { listRetakePageNumbers } from '@larkway/domain/documents';
import { useEffect, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { getPageSource, useGetFileUriQuery } from '../../store/documents/localFiles.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

const PAGE_HEIGHT = 164;
const LETTER_ASPECT_RATIO = 8.5 / 11;
const MAX_ASPECT_RATIO = 1.5;

/** A pressable page, as wide as its image. If the download fails, the opened page offers Retry. */
export function PagePreview({ document, pageNumber, onPress }) {
  const { id, pageCount } = document;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { currentData: uri, isError } = useGetFileUriQuery(getPageSource(id, pageNumber, 'small'));
  const [aspectRatio, setAspectRatio] = useState(LETTER_ASPECT_RATIO);
  useEffect(() => {
    if (uri)
      Image.getSize(uri, (imageWidth, imageHeight) => setAspectRatio(imageWidth / imageHeight));
  }, [uri]);
  const width =
    PAGE_HEIGHT * Math.min(Math.max(aspectRatio, LETTER_ASPECT_RATIO), MAX_ASPECT_RATIO);
  const needsRetake = listRetakePageNumbers(document).includes(pageNumber);

  return (
    <Pressable
      role="button"
      aria-label={t('screens.documentViewer.page', { pageNumber, pageCount })}
      onPress={onPress}
      style={({ pressed }) => [
        styles.page,
        { width, backgroundColor: colors.gradientOverlay },
        pressed && styles.pressed,
      ]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon
          name={isError ? 'cloud-off-outline' : 'file-document-outline'}
          size={32}
          color="onGradientMuted"
        />
      )}
      <View style={[styles.caption, { backgroundColor: colors.scrim }]}>
        <Icon
          name={needsRetake ? 'alert-circle' : 'magnify-plus-outline'}
          size={16}
          color={needsRetake ? 'gold' : 'onGradient'}
        />
        <Text variant="label" color="onGradient" maxFontSizeMultiplier={1.3}>
          {t('screens.documentViewer.position', { pageNumber, pageCount })}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  page: {
    height: PAGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.xs,
    overflow: 'hidden',
  },
  pressed: { opacity: 0.7 },
  caption: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.round,
  },
});
