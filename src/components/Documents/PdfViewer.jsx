import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDevice } from '../../store/services.js';
import { contentStyles } from '../Layout/contentStyles.js';
import { FileView } from './FileView.jsx';

/** Shows a PDF in the phone's own viewer, or `fallback` if that cannot open it. */
export function PdfViewer({ source, label, pageNumber = 1, fallback }) {
  const { colors } = useTheme();
  const { PdfView } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return fallback;

  const style = [contentStyles.fill, { backgroundColor: colors.viewer }];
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
