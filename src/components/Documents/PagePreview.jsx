import { useEffect, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

const LETTER_ASPECT_RATIO = 8.5 / 11;
const MAX_ASPECT_RATIO = 1.5;

/** A pressable page of `height`, as wide as its image, with its number. */
export function PagePreview({ uri, height, pageNumber, pageCount, needsRetake, onPress }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(LETTER_ASPECT_RATIO);
  useEffect(() => {
    Image.getSize(uri, (imageWidth, imageHeight) => setAspectRatio(imageWidth / imageHeight));
  }, [uri]);
  const width = height * Math.min(Math.max(aspectRatio, LETTER_ASPECT_RATIO), MAX_ASPECT_RATIO);

  return (
    <Pressable
      role="button"
      aria-label={t('screens.documentViewer.page', { pageNumber, pageCount })}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Image source={{ uri }} resizeMode="contain" style={[styles.image, { width, height }]} />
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
  pressed: { opacity: 0.7 },
  image: { borderRadius: SPACING.xs },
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
