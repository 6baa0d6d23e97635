import { isDecided } from '@larkway/domain/documents';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useReopenDocumentMutation } from '../../store/documents/reviews.js';
import { Button } from '../Controls/Button.jsx';
import { ConfirmButton } from '../Dialogs/ConfirmButton.jsx';
import { STATUS_APPEARANCES } from '../Documents/appearance.js';
import { Banner } from '../Feedback/Banner.jsx';
import { ButtonRow } from '../Layout/ButtonRow.jsx';

/** Says why a document cannot be decided now, and offers to reopen a decision. */
export function ClosedReviewFooter({ review: { document, holder }, onOpenNext }) {
  const { t, translateError } = useTranslation();
  const [reopenDocument] = useReopenDocumentMutation();
  // VersionViewer shows a rejection, because a long note has to scroll.
  const isRejected = document.isCurrent && document.status === 'rejected';

  function describeState() {
    if (document.removal) return translateError({ code: `document_${document.removal}` });
    if (document.isReceived) return t('documentStatuses.received');
    if (document.status === 'accepted') return t('documentStatuses.accepted');
    return t('screens.review.heldMessage', { name: holder.name });
  }

  return (
    <>
      {!isRejected && (
        <Banner
          {...STATUS_APPEARANCES[document.removal ?? document.status]}
          message={describeState()}
        />
      )}
      <ButtonRow>
        {document.isCurrent && isDecided(document) && (
          <ConfirmButton
            variant="outlined"
            label={t('screens.review.reopen')}
            dialog={{
              title: t('screens.review.reopenTitle'),
              message: t(
                document.isReceived
                  ? 'screens.review.reopenReceivedMessage'
                  : 'screens.review.reopenMessage'
              ),
              confirmLabel: t('screens.review.reopen'),
            }}
            onConfirm={() => reopenDocument(document.id).unwrap()}
          />
        )}
        {onOpenNext && <Button label={t('screens.review.openNext')} onPress={onOpenNext} />}
      </ButtonRow>
    </>
  );
}
