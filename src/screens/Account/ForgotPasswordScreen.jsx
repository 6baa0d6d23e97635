import { resetRequestSchema } from '@larkway/domain/accounts';
import { AuthLayout } from '../../components/Account/AuthLayout.jsx';
import { Button } from '../../components/Controls/Button.jsx';
import { InlineError } from '../../components/Feedback/InlineError.jsx';
import { EmailField } from '../../components/Forms/EmailField.jsx';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useRequestPasswordResetMutation } from '../../store/account.js';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useSchemaForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await requestPasswordReset({ email }).unwrap();
      navigation.navigate('reset-password', { email });
    },
  });

  return (
    <AuthLayout
      mood="thinking"
      title={t('screens.forgotPassword.title')}
      message={t('screens.forgotPassword.message')}
    >
      <EmailField form={form} testID="reset-email" />
      <InlineError error={form.error} />
      <Button
        label={t('screens.forgotPassword.submit')}
        isPending={form.isPending}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}
