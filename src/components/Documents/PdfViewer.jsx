import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_VIEWER_HEIGHT } from '../../constants/documents.js';
import { useDevice } from '../../store/services.js';
import { FileView } from './FileView.jsx';

/** Shows a PDF in the phone's own viewer, or `fallback` if that cannot open it. */
export function PdfViewer({ source, label, pageNumber = 1, fallback }) {
  const { colors } = useTheme();
  const { PdfView } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return fallback;

  const style = [styles.viewer, { backgroundColor: colors.viewer }];
  return (
    <View style={style}>
      <FileView source={source}>
        {(uri) => (
          <PdfView
            uri={uri}
            label={label}
            pageNumber={pageNumber}
            onError={() => setHasFailed(true)}
            style={style}
          />
        )}
      </FileView>
    </View>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, minHeight: MIN_VIEWER_HEIGHT } });
