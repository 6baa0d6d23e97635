import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { ButtonRow } from '../Layout/ButtonRow.jsx';

/** `invalidCount` is shown here, because the fields' own errors can be scrolled out of view. */
export function ApplicationFooter({ stepName, invalidCount, submission, onBack, onNext }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isReview = stepName === 'review';
  // With large text, a full label would leave no room for a field above the keyboard.
  const shortLabel = t(isReview ? 'screens.application.submit' : 'screens.application.next');

  return (
    <>
      {invalidCount > 0 && (
        <InlineError message={t('screens.application.invalidCount', { count: invalidCount })} />
      )}
      {isReview && <InlineError error={submission.error} />}
      <ButtonRow>
        {onBack && <Button variant="outlined" label={t('actions.back')} onPress={onBack} />}
        <Button
          label={hasLargeText ? shortLabel : t(`screens.application.${stepName}Action`)}
          isPending={submission.isPending}
          onPress={isReview ? submission.run : onNext}
        />
      </ButtonRow>
    </>
  );
}
