import { useTranslation } from '../../hooks/useTranslation.js';
import { useDevice } from '../../store/services.js';
import { useToast } from '../Feedback/ToastProvider.jsx';

/** Returns a function that copies `text` to the clipboard and confirms it with a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const showToast = useToast();

  return function copyText(text) {
    clipboard.writeText(text);
    showToast({ message: t('screens.chat.copied') });
  };
}
