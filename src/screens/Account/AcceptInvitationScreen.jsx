import { invitationSchema } from '@larkway/domain/accounts';
import { AuthLayout } from '../../components/Account/AuthLayout.jsx';
import { useSignInFallback } from '../../components/Account/useSignInFallback.js';
import { Button } from '../../components/Controls/Button.jsx';
import { InlineError } from '../../components/Feedback/InlineError.jsx';
import { CodeField } from '../../components/Forms/CodeField.jsx';
import { EmailField } from '../../components/Forms/EmailField.jsx';
import { PasswordField } from '../../components/Forms/PasswordField.jsx';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useAcceptInvitationMutation } from '../../store/account.js';

export function AcceptInvitationScreen() {
  const { t, language } = useTranslation();
  const [acceptInvitation] = useAcceptInvitationMutation();
  const submitInvitation = useSignInFallback(acceptInvitation);
  const form = useSchemaForm({
    schema: invitationSchema,
    defaultValues: { email: '', code: '', password: '' },
    onSubmit: (values) => submitInvitation({ ...values, language }),
  });

  return (
    <AuthLayout
      mood="glad"
      title={t('screens.acceptInvitation.title')}
      message={t('screens.acceptInvitation.message')}
    >
      <EmailField form={form} nextName="code" testID="invitation-email" />
      <CodeField form={form} nextName="password" />
      <PasswordField form={form} isNew testID="new-password" label={t('fields.newPassword')} />
      <InlineError error={form.error} />
      <Button
        label={t('screens.acceptInvitation.submit')}
        isPending={form.isPending}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}
