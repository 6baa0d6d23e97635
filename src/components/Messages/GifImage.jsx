import { findGif, getGifStillUrl, getGifUrl, GIF_SIZE } from '@larkway/domain/gifs';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useServices } from '../../store/services.js';
import { Text } from '../Theme/Text.jsx';
import { BUNDLED_GIFS } from './bundledGifs.js';

function useGifSource(gifId) {
  const { serverUrl } = useServices();
  const bundledGif = BUNDLED_GIFS[gifId];
  if (useReducedMotion()) return bundledGif?.still ?? { uri: serverUrl + getGifStillUrl(gifId) };
  return bundledGif?.animation ?? { uri: serverUrl + getGifUrl(gifId) };
}

/** Fills its parent's width. Its lettering shows as text until the image covers it. */
export function GifImage({ gifId }) {
  const { colors } = useTheme();
  const source = useGifSource(gifId);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryTint }]}>
      <Text
        variant="bodyStrong"
        color="primary"
        align="center"
        allowFontScaling={false}
        style={styles.title}
      >
        {findGif(gifId)?.title}
      </Text>
      {/* A recycled list row must not show its previous image while this one loads. */}
      <Image key={gifId} source={source} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    width: '100%',
    aspectRatio: GIF_SIZE.width / GIF_SIZE.height,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  title: { padding: SPACING.xs },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
