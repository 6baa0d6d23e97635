import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useMarkReceivedMutation } from '../../store/documents/reviews.js';
import { ConfirmDialog } from '../Dialogs/ConfirmDialog.jsx';
import { RadioGroup } from '../Forms/RadioGroup.jsx';

/** Asks which of the applicant's checklist `items` arrived by other means. */
export function MarkReceivedDialog({ userId, items, onClose }) {
  const { t } = useTranslation();
  const [markReceived] = useMarkReceivedMutation();
  const [requirementId, setRequirementId] = useState(null);

  return (
    <ConfirmDialog
      title={t('screens.review.markReceivedTitle')}
      message={t('screens.review.markReceivedMessage')}
      confirmLabel={t('screens.review.markReceivedConfirm')}
      isConfirmDisabled={!requirementId}
      onConfirm={() => markReceived({ userId, requirementId }).unwrap()}
      onClose={onClose}
    >
      <RadioGroup
        label={t('screens.review.markReceivedTitle')}
        options={items.map(({ requirement }) => ({
          value: requirement.id,
          label: requirement.label,
        }))}
        value={requirementId}
        onChange={setRequirementId}
      />
    </ConfirmDialog>
  );
}
