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
  const openCodeScreen = ({ email }) => navigation.navigate('reset-password', { email });
  const form = useSchemaForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params.email },
    async onSubmit(values) {
      await requestPasswordReset(values).unwrap();
      openCodeScreen(values);
    },
  });

  return (
    <AuthLayout
      mood="thinking"
      title={t('screens.forgotPassword.title')}
      message={t('screens.forgotPassword.message')}
      footer={
        // A phone can kill the app while the mail is being read, and a new code voids that one.
        <Button
          variant="textOnGradient"
          label={t('screens.forgotPassword.haveCode')}
          onPress={form.handleSubmit(openCodeScreen)}
        />
      }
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
