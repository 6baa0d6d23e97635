import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useGetFileUriQuery } from '../../store/documents/localFiles.js';
import { Icon } from '../Theme/Icon.jsx';
import { RotatedImage } from './RotatedImage.jsx';

export function Thumbnail({ source, size, rotation }) {
  const { colors } = useTheme();
  const { currentData: uri } = useGetFileUriQuery(source);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        size,
        { backgroundColor: colors.background, borderColor: colors.divider },
      ]}
    >
      {uri ? (
        <RotatedImage {...size} uri={uri} rotation={rotation} resizeMethod="resize" />
      ) : (
        <Icon name="file-document-outline" color="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 7,
    overflow: 'hidden',
  },
});
