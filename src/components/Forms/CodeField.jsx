import { useTranslation } from '../../hooks/useTranslation.js';
import { FormField } from './FormField.jsx';

export function CodeField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      name="code"
      label={t('fields.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...fieldProps}
    />
  );
}
