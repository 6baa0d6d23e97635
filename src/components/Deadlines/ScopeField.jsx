import { DEADLINE_SCOPES } from '@larkway/domain/deadlines';
import { useController } from 'react-hook-form';
import { useTranslation } from '../../hooks/useTranslation.js';
import { RadioGroup } from '../Forms/RadioGroup.jsx';

export function ScopeField({ form }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'scope' });
  return (
    <RadioGroup
      label={t('deadlines.form.scope')}
      options={DEADLINE_SCOPES.map((value) => ({
        value,
        label: t(`deadlines.form.scopes.${value}`),
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
