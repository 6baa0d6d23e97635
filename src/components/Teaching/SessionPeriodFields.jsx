import { toEpochMs } from '@larkway/domain/time';
import { useController } from 'react-hook-form';
import { useTranslation } from '../../hooks/useTranslation.js';
import { DateTimeField } from '../Forms/DateTimeField.jsx';

/** Edits the form's `startAt` and `endAt`. Changing the start keeps the duration. */
export function SessionPeriodFields({ form }) {
  const { t, translateFieldError } = useTranslation();
  const start = useController({ control: form.control, name: 'startAt' });
  const end = useController({ control: form.control, name: 'endAt' });
  const getErrorMessage = ({ fieldState: { error } }) => error && translateFieldError(error.type);

  function changeEnd(endAt) {
    end.field.onChange(endAt);
    form.clearErrors(['startAt', 'endAt']);
  }

  function changeStart(startAt) {
    const durationMs = toEpochMs(end.field.value) - toEpochMs(start.field.value);
    start.field.onChange(startAt);
    changeEnd(new Date(toEpochMs(startAt) + durationMs).toISOString());
  }

  return (
    <>
      <DateTimeField
        label={t('screens.sessionForm.starts')}
        value={start.field.value}
        errorMessage={getErrorMessage(start)}
        onChange={changeStart}
      />
      <DateTimeField
        label={t('screens.sessionForm.ends')}
        value={end.field.value}
        errorMessage={getErrorMessage(end)}
        onChange={changeEnd}
      />
    </>
  );
}
