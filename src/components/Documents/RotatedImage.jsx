import { Image, StyleSheet } from 'react-native';

/** An image that fills `width` by `height` after turning by `rotation`. Its parent centers it. */
export function RotatedImage({ uri, width, height, rotation = 0, ...imageProps }) {
  const size = rotation % 180 === 0 ? { width, height } : { width: height, height: width };
  return (
    <Image
      {...imageProps}
      source={{ uri }}
      style={[styles.image, size, { transform: [{ rotate: `${rotation}deg` }] }]}
    />
  );
}

const styles = StyleSheet.create({ image: { position: 'absolute', pointerEvents: 'none' } });
