import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import {
  useDecideDocumentMutation,
  useReopenDocumentMutation,
} from '../../store/documents/reviews.js';
import { joinDetails } from '../Documents/useDocumentTexts.js';
import { useToast } from '../Feedback/ToastProvider.jsx';

// Shorter than UNDO_WINDOW_MS by more than a request's timeout, so that a late tap still counts.
const UNDO_TOAST_DURATION_MS = 8000;

/** Returns the async action that sends a decision and offers Undo. */
export function useDecision(review, { onDecided, onUndone }) {
  const { t, translateError } = useTranslation();
  const hasLargeText = useHasLargeText();
  const showToast = useToast();
  const [decideDocument] = useDecideDocumentMutation();
  const [reopenDocument] = useReopenDocumentMutation();

  async function undoDecision() {
    const { error } = await reopenDocument(review.document.id);
    if (error) showToast({ message: translateError(error) });
    else onUndone();
  }

  return useAsyncAction(async (decision) => {
    await decideDocument({ documentId: review.document.id, ...decision }).unwrap();
    // With large text, a full name would make the toast cover the next document.
    const subject = joinDetails([
      review.requirement.label,
      !hasLargeText && review.applicant.legalName,
    ]);
    showToast({
      message: `${t(`documentStatuses.${decision.status}`)}: ${subject}`,
      actionLabel: t('actions.undo'),
      onAction: undoDecision,
      durationMs: UNDO_TOAST_DURATION_MS,
    });
    onDecided();
  });
}
