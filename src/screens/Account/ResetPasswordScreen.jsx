import { passwordResetSchema } from '@larkway/domain/accounts';
import { useState } from 'react';
import { AuthLayout } from '../../components/Account/AuthLayout.jsx';
import { BirthDateField } from '../../components/Account/BirthDateField.jsx';
import { CodeRecipient } from '../../components/Account/CodeRecipient.jsx';
import { ResendCodeButton } from '../../components/Account/ResendCodeButton.jsx';
import { useSignInFallback } from '../../components/Account/useSignInFallback.js';
import { Button } from '../../components/Controls/Button.jsx';
import { InlineError } from '../../components/Feedback/InlineError.jsx';
import { CodeField } from '../../components/Forms/CodeField.jsx';
import { PasswordField } from '../../components/Forms/PasswordField.jsx';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useRequestPasswordResetMutation, useResetPasswordMutation } from '../../store/account.js';

const schemaWithoutDob = passwordResetSchema.omit({ dob: true }).strip();

export function ResetPasswordScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const [resetPassword] = useResetPasswordMutation();
  const submitReset = useSignInFallback(resetPassword);
  const resendMutation = useRequestPasswordResetMutation();
  const [isDobRequired, setIsDobRequired] = useState(false);
  const form = useSchemaForm({
    schema: isDobRequired ? passwordResetSchema : schemaWithoutDob,
    defaultValues: { email, code: '', password: '', dob: '' },
    async onSubmit(values) {
      try {
        await submitReset(values);
      } catch (error) {
        if (error.code === 'dob_required') setIsDobRequired(true);
        throw error;
      }
    },
  });

  return (
    <AuthLayout
      title={t('screens.resetPassword.title')}
      message={t('screens.resetPassword.message')}
      footer={
        <>
          <ResendCodeButton mutation={resendMutation} body={{ email }} />
          <Button
            variant="textOnGradient"
            label={t('screens.resetPassword.contactCollege')}
            onPress={() => navigation.navigate('about')}
          />
        </>
      }
    >
      <CodeRecipient email={email} />
      <CodeField form={form} nextName="password" />
      <PasswordField form={form} isNew testID="new-password" label={t('fields.newPassword')} />
      {isDobRequired && <BirthDateField form={form} />}
      <InlineError error={form.error} />
      <Button
        label={t('screens.resetPassword.submit')}
        isPending={form.isPending}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}
