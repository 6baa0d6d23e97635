import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AddPagesSheet } from './AddPagesSheet.jsx';

/** Picks the first pages of a new version, which starts from `carriedPages`, then opens the editor. */
export function NewVersionSheet({ item: { requirement, document }, carriedPages, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function describeTask() {
    if (carriedPages.length === 0) return t('screens.addPages.replaceAll');
    const retakePages = carriedPages.filter((page) => page.needsRetake);
    if (retakePages.length === 0) return t('screens.addPages.addMissing');
    return t('screens.addPages.retakeOnly', {
      count: retakePages.length,
      pageNumbers: retakePages.map((page) => page.carriedPage).join(', '),
    });
  }

  return (
    <AddPagesSheet
      requirement={requirement}
      instruction={document && describeTask()}
      carriedPages={carriedPages}
      onAdded={(pageId) => navigation.navigate('document-pages', { requirement, pageId })}
      onClose={onClose}
    />
  );
}
