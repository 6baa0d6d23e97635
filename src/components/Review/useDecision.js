import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import {
  useDecideDocumentMutation,
  useReopenDocumentMutation,
} from '../../store/documents/reviews.js';
import { useToast } from '../Feedback/ToastProvider.jsx';

// Shorter than UNDO_WINDOW_MS by more than a request's timeout, so that a late tap still counts.
const UNDO_TOAST_DURATION_MS = 8000;

/** Returns the async action that sends a decision, offers Undo, and calls `onDecided`. */
export function useDecision(review, onDecided) {
  const { t, translateError } = useTranslation();
  const showToast = useToast();
  const openLink = useOpenLink();
  const [decideDocument] = useDecideDocumentMutation();
  const [reopenDocument] = useReopenDocumentMutation();

  async function undoDecision() {
    const { error } = await reopenDocument(review.document.id);
    if (error) showToast({ message: translateError(error) });
    else openLink(`review/${review.document.id}`);
  }

  return useAsyncAction(async (decision) => {
    await decideDocument({ documentId: review.document.id, ...decision }).unwrap();
    showToast({
      message: `${t(`documentStatuses.${decision.status}`)}: ${review.requirement.label}`,
      actionLabel: t('actions.undo'),
      onAction: undoDecision,
      durationMs: UNDO_TOAST_DURATION_MS,
    });
    onDecided();
  });
}
