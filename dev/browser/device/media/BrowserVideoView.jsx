import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
const MIRRORED_VIDEO_STYLE = { ...VIDEO_STYLE, transform: 'scaleX(-1)' };

export function BrowserVideoView({ stream, isMirrored = false, style, testID }) {
  const videoRef = useRef(null);

  useEffect(() => {
    const video = videoRef.current;
    video.srcObject = stream;
    return () => {
      video.srcObject = null;
    };
  }, [stream]);

  return (
    <View aria-hidden style={[styles.container, style]} testID={testID}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        style={isMirrored ? MIRRORED_VIDEO_STYLE : VIDEO_STYLE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
