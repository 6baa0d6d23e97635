import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import {
  useDecideApplicationMutation,
  useStartApplicationReviewMutation,
} from '../../store/advising.js';
import { ConfirmButton } from '../Dialogs/ConfirmButton.jsx';
import { useToast } from '../Feedback/ToastProvider.jsx';
import { ButtonRow } from '../Layout/ButtonRow.jsx';

/** Offer and Decline. Showing them puts a submitted application under review. */
export function DecisionButtons({ applicant: { userId, profile, application } }) {
  const { t, translateError } = useTranslation();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const [startReview] = useStartApplicationReviewMutation();
  const [decideApplication] = useDecideApplicationMutation();
  const isUnopened = application.status === 'submitted';
  const values = {
    name: profile.legalName,
    program: application.program.name,
    term: application.program.term,
  };

  useEffect(() => {
    if (isFocused && isUnopened) startReview({ userId });
  }, [isFocused, isUnopened, startReview, userId]);

  async function sendDecision(status) {
    try {
      // The request that the effect sent may have been lost.
      if (isUnopened) await startReview({ userId }).unwrap();
      await decideApplication({ userId, status }).unwrap();
      showToast({ message: t(`screens.applicant.${status}.done`, values) });
    } catch (error) {
      if (error.code !== 'invalid_transition') throw error;
      // The refetch that follows unmounts the dialog, and an inline error with it.
      showToast({ message: translateError(error) });
    }
  }

  const getButtonProps = (status) => ({
    label: t(`screens.applicant.${status}.action`),
    dialog: {
      title: t(`screens.applicant.${status}.title`, values),
      message: t(`screens.applicant.${status}.message`, values),
      confirmLabel: t(`screens.applicant.${status}.confirm`),
      isDestructive: status === 'declined',
    },
    onConfirm: () => sendDecision(status),
  });

  return (
    <ButtonRow>
      <ConfirmButton variant="outlined" {...getButtonProps('declined')} />
      <ConfirmButton icon="party-popper" {...getButtonProps('offered')} />
    </ButtonRow>
  );
}
