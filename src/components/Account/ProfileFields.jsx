import { useTranslation } from '../../hooks/useTranslation.js';
import { InlineError } from '../Feedback/InlineError.jsx';
import { FormField } from '../Forms/FormField.jsx';
import { BirthDateField } from './BirthDateField.jsx';

/** The inputs of a `useProfileForm` form. */
export function ProfileFields({ form, isIdentityLocked = false }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        form={form}
        name="legalName"
        nextName="preferredName"
        label={t('fields.legalName')}
        hint={t(isIdentityLocked ? 'validation.identity_locked' : 'fields.legalNameHint')}
        disabled={isIdentityLocked}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="preferredName"
        nextName={isIdentityLocked ? 'phone' : 'dob'}
        label={t('fields.preferredName')}
        hint={t('fields.preferredNameHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField form={form} nextName="phone" disabled={isIdentityLocked} />
      <FormField
        form={form}
        name="phone"
        label={t('fields.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <InlineError error={form.error} />
    </>
  );
}
