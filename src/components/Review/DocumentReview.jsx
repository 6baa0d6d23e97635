import { documentDecisionSchema, isDecided } from '@larkway/domain/documents';
import { validateInput } from '@larkway/domain/validation';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { getPageSource, useGetFileUriQuery } from '../../store/documents/localFiles.js';
import { useGetReviewQuery } from '../../store/documents/reviews.js';
import { useServices } from '../../store/services.js';
import { Button } from '../Controls/Button.jsx';
import { UnsavedChangesGuard } from '../Dialogs/UnsavedChangesGuard.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { QueryView } from '../Feedback/QueryView.jsx';
import { ButtonRow } from '../Layout/ButtonRow.jsx';
import { Screen } from '../Layout/Screen.jsx';
import { useInputRevealRef } from '../Layout/useInputRevealRef.js';
import { ClosedReviewFooter } from './ClosedReviewFooter.jsx';
import { RejectionForm } from './RejectionForm.jsx';
import { ReviewSubject } from './ReviewSubject.jsx';
import { useDecision } from './useDecision.js';
import { useLease } from './useLease.js';
import { VersionViewer } from './VersionViewer.jsx';
import { WaitingCount } from './WaitingCount.jsx';

const EMPTY_REJECTION = {
  status: 'rejected',
  rejectCode: null,
  rejectReason: '',
  rejectedPages: [],
};

const canDecide = ({ document, holder }, advisorId) =>
  document.isCurrent && !isDecided(document) && (!holder || holder.id === advisorId);

export function DocumentReview({ documentId, isSingle, onFinished, onUndone }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { userId } = useServices();
  const query = useGetReviewQuery(documentId);
  const review = query.data;
  const isOpen = Boolean(review) && canDecide(review, userId);
  const renewLease = useLease(documentId, isOpen);
  const decision = useDecision(review, { onDecided: onFinished, onUndone });
  const firstPage = useGetFileUriQuery(getPageSource(documentId, 1), { skip: !isOpen });
  const [isRejecting, setIsRejecting] = useState(false);
  const [rejection, setRejection] = useState(EMPTY_REJECTION);
  const [isReasonMissing, setIsReasonMissing] = useState(false);
  const [formOffsetY, setFormOffsetY] = useState(0);
  const scrollRef = useInputRevealRef();
  const hasShortLabels = isSingle || hasLargeText;
  const hasUnsentNote =
    isOpen && isRejecting && !decision.isPending && Boolean(rejection.rejectReason);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: formOffsetY, animated: false });
  }, [scrollRef, formOffsetY]);

  function closeForm() {
    setIsRejecting(false);
    setIsReasonMissing(false);
    setFormOffsetY(0);
  }

  function editRejection(editedRejection) {
    setRejection(editedRejection);
    setIsReasonMissing(false);
    renewLease();
  }

  function submitRejection() {
    const { fields } = validateInput(documentDecisionSchema, rejection);
    if (fields) setIsReasonMissing(true);
    else decision.run(rejection);
  }

  const decisionButtons = isRejecting ? (
    <ButtonRow>
      <Button variant="outlined" label={t('actions.back')} onPress={closeForm} />
      <Button
        variant="danger"
        label={t(hasShortLabels ? 'screens.review.reject' : 'screens.review.rejectAndNext')}
        isPending={decision.isPending}
        onPress={submitRejection}
      />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <Button
        variant="outlined"
        label={t('screens.review.reject')}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        label={t(hasShortLabels ? 'screens.review.accept' : 'screens.review.acceptAndNext')}
        // A double tap must not accept the next document unseen.
        disabled={firstPage.isLoading}
        isPending={decision.isPending}
        onPress={() => decision.run({ status: 'accepted' })}
      />
    </ButtonRow>
  );

  const renderFooter = () =>
    isOpen || decision.isPending ? (
      <>
        <InlineError
          error={decision.error}
          message={isReasonMissing && t('screens.review.reasonMissing')}
        />
        {decisionButtons}
      </>
    ) : (
      <ClosedReviewFooter review={review} onOpenNext={isSingle ? null : onFinished} />
    );

  return (
    <Screen title={t('tabs.review')} actions={<WaitingCount />} footer={review && renderFooter()}>
      <QueryView query={query}>
        {() => (
          <ScrollView
            ref={scrollRef}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onTouchStart={renewLease}
          >
            <ReviewSubject review={review} />
            <VersionViewer review={review} />
            {isOpen && isRejecting && (
              <RejectionForm
                document={review.document}
                rejection={rejection}
                onChange={editRejection}
                onLayout={({ nativeEvent }) => setFormOffsetY(nativeEvent.layout.y)}
              />
            )}
          </ScrollView>
        )}
      </QueryView>
      <UnsavedChangesGuard isDirty={hasUnsentNote} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
