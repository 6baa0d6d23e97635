import { useTranslation } from '../../hooks/useTranslation.js';
import { useDevice } from '../../store/services.js';
import { useToast } from './ToastProvider.jsx';

/** Returns a function that opens a URL in another app, or shows a toast if the phone has none. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const showToast = useToast();

  return async function openUrl(url) {
    try {
      await links.openUrl(url);
    } catch {
      showToast({ message: t('states.cannotOpen') });
    }
  };
}
