import { DocumentReview } from '../../components/Review/DocumentReview.jsx';
import { NextDocument } from '../../components/Review/NextDocument.jsx';

const NEXT_DOCUMENT_ID = 'next';

/** After a decision it opens the next document that matches `filters`, or goes back if `isSingle`. */
export function ReviewScreen({ navigation, route }) {
  const { documentId, filters, isSingle } = route.params;
  const openDocument = (id) => navigation.setParams({ documentId: id });

  if (documentId === NEXT_DOCUMENT_ID) {
    return <NextDocument filters={filters} onClaimed={openDocument} />;
  }
  return (
    <DocumentReview
      key={documentId}
      documentId={documentId}
      isSingle={isSingle}
      onFinished={() => (isSingle ? navigation.goBack() : openDocument(NEXT_DOCUMENT_ID))}
      onUndone={() => navigation.navigate(route.name, route.params)}
    />
  );
}
