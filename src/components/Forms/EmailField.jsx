import { useTranslation } from '../../hooks/useTranslation.js';
import { FormField } from './FormField.jsx';

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      testID="email"
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
