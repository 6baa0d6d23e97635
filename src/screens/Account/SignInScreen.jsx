import { loginSchema } from '@larkway/domain/accounts';
import { useSelector } from 'react-redux';
import { AuthLayout } from '../../components/Account/AuthLayout.jsx';
import { Button } from '../../components/Controls/Button.jsx';
import { InlineError } from '../../components/Feedback/InlineError.jsx';
import { EmailField } from '../../components/Forms/EmailField.jsx';
import { PasswordField } from '../../components/Forms/PasswordField.jsx';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectEndReason, useLogInMutation } from '../../store/account.js';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const hasExpired = useSelector(selectEndReason) === 'expired';
  const [logIn] = useLogInMutation();
  const form = useSchemaForm({
    schema: loginSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (values) => logIn(values).unwrap(),
  });

  return (
    <AuthLayout
      mood="glad"
      title={t('screens.signIn.title')}
      message={t(hasExpired ? 'screens.signIn.expired' : 'screens.signIn.message')}
      footer={
        <>
          <Button
            variant="textOnGradient"
            label={t('screens.signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate('forgot-password', { email: form.getValues('email') })
            }
          />
          <Button
            variant="textOnGradient"
            label={t('screens.signIn.invitation')}
            onPress={() => navigation.navigate('accept-invitation')}
          />
        </>
      }
    >
      <EmailField form={form} nextName="password" />
      <PasswordField form={form} />
      <InlineError error={form.error} />
      <Button
        testID="sign-in-submit"
        label={t('screens.welcome.signIn')}
        isPending={form.isPending}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}
