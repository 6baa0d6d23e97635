import { useTranslation } from '../../hooks/useTranslation.js';
import { useSetDeadlineDoneMutation } from '../../store/deadlines.js';
import { Button } from '../Controls/Button.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';

export function DeadlineDoneButton({ deadline: { id, done } }) {
  const { t } = useTranslation();
  const [setDone, { isLoading, error }] = useSetDeadlineDoneMutation();
  return (
    <>
      <InlineError error={error} />
      <Button
        variant={done ? 'outlined' : 'primary'}
        icon={done ? 'undo' : 'check'}
        label={t(done ? 'screens.deadline.markNotDone' : 'screens.deadline.markDone')}
        isPending={isLoading}
        onPress={() => setDone({ id, done: !done })}
      />
    </>
  );
}
