import { PageViewer } from '../../components/Documents/PageViewer.jsx';
import { PdfViewer } from '../../components/Documents/PdfViewer.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';

export function DocumentViewerScreen({ route }) {
  const { document, pageNumber } = route.params;
  const pageViewer = <PageViewer document={document} initialPageNumber={pageNumber} />;
  return (
    <Screen title={document.fileName}>
      {document.photos ? (
        pageViewer
      ) : (
        <PdfViewer
          source={{ documentId: document.id, resource: 'file' }}
          label={document.fileName}
          pageNumber={pageNumber}
          fallback={pageViewer}
        />
      )}
    </Screen>
  );
}
