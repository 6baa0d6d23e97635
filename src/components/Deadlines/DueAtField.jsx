import { useController } from 'react-hook-form';
import { useTranslation } from '../../hooks/useTranslation.js';
import { DateTimeField } from '../Forms/DateTimeField.jsx';

export function DueAtField({ form }) {
  const { t, translateFieldError } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'dueAt' });

  function handleChange(dueAt) {
    field.onChange(dueAt);
    form.clearErrors('dueAt');
  }

  return (
    <DateTimeField
      label={t('deadlines.form.dueAt')}
      value={field.value}
      onChange={handleChange}
      errorMessage={fieldState.error && translateFieldError(fieldState.error.type)}
    />
  );
}
