import { View } from 'react-native';

export function BrowserPdfView({ uri, label, pageNumber, style }) {
  return (
    <View style={style}>
      <iframe
        title={label}
        src={`${uri}#page=${pageNumber}&view=FitH&navpanes=0&toolbar=0`}
        style={{ flex: 1, border: 0 }}
      />
    </View>
  );
}
