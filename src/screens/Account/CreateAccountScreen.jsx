import { registrationSchema } from '@larkway/domain/accounts';
import { AuthLayout } from '../../components/Account/AuthLayout.jsx';
import { useSignInFallback } from '../../components/Account/useSignInFallback.js';
import { Button } from '../../components/Controls/Button.jsx';
import { InlineError } from '../../components/Feedback/InlineError.jsx';
import { useOpenUrl } from '../../components/Feedback/useOpenUrl.js';
import { EmailField } from '../../components/Forms/EmailField.jsx';
import { PasswordField } from '../../components/Forms/PasswordField.jsx';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetCollegeQuery, useRegisterMutation } from '../../store/account.js';

export function CreateAccountScreen() {
  const { t, language } = useTranslation();
  const openUrl = useOpenUrl();
  const { data: college } = useGetCollegeQuery();
  const [register] = useRegisterMutation();
  const submitRegistration = useSignInFallback(register);
  const form = useSchemaForm({
    schema: registrationSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (values) => submitRegistration({ ...values, language }),
  });

  return (
    <AuthLayout
      mood="wink"
      title={t('screens.createAccount.title')}
      message={t('screens.createAccount.message')}
      footer={
        college && (
          <Button
            variant="textOnGradient"
            role="link"
            icon="shield-lock-outline"
            label={t('screens.createAccount.privacy')}
            onPress={() => openUrl(college.privacyUrl)}
          />
        )
      }
    >
      <EmailField form={form} nextName="password" />
      <PasswordField form={form} isNew />
      <InlineError error={form.error} />
      <Button
        label={t('screens.welcome.createAccount')}
        isPending={form.isPending}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}
