import { useNavigation } from '@react-navigation/native';
import { AddPagesSheet } from './AddPagesSheet.jsx';

/** Picks the first pages of a new version, then opens them for checking. */
export function NewDocumentSheet({ requirement, ...sheetProps }) {
  const navigation = useNavigation();
  return (
    <AddPagesSheet
      {...sheetProps}
      requirement={requirement}
      onAdded={(pageId) => navigation.navigate('document-pages', { requirement, pageId })}
    />
  );
}
