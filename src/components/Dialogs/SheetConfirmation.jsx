import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { ButtonRow } from '../Layout/ButtonRow.jsx';
import { Text } from '../Theme/Text.jsx';

/**
 * The content of a sheet while it confirms a destructive action. A ConfirmDialog cannot do this:
 * when two nested modals unmount together, iOS can leave the outer one on screen.
 */
export function SheetConfirmation({ message, confirmLabel, cancelLabel, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { run, isPending, error } = useAsyncAction(onConfirm);

  return (
    <>
      <Text color="muted">{message}</Text>
      <InlineError error={error} />
      <ButtonRow>
        <Button
          variant="outlined"
          label={cancelLabel ?? t('actions.cancel')}
          disabled={isPending}
          onPress={onCancel}
        />
        <Button variant="danger" label={confirmLabel} isPending={isPending} onPress={run} />
      </ButtonRow>
    </>
  );
}
