import Pdf from 'react-native-pdf';

const MAX_SCALE = 5;

export function PhonePdfView({ uri, label, pageNumber, onError, style }) {
  return (
    <Pdf
      accessibilityLabel={label}
      source={{ uri }}
      page={pageNumber}
      maxScale={MAX_SCALE}
      // The library's default accepts any TLS certificate.
      trustAllCerts={false}
      onError={onError}
      style={style}
    />
  );
}
