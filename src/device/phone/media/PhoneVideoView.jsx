import { StyleSheet, View } from 'react-native';
import { RTCView } from 'react-native-webrtc';

export function PhoneVideoView({ stream, isMirrored = false, style, testID }) {
  return (
    <View aria-hidden style={[styles.container, style]} testID={testID}>
      <RTCView
        streamURL={stream.toURL()}
        mirror={isMirrored}
        objectFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
