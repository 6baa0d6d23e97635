import { emailConfirmationSchema } from '@larkway/domain/accounts';
import { useSelector } from 'react-redux';
import { AuthLayout } from '../../components/Account/AuthLayout.jsx';
import { CodeRecipient } from '../../components/Account/CodeRecipient.jsx';
import { ResendCodeButton } from '../../components/Account/ResendCodeButton.jsx';
import { Button } from '../../components/Controls/Button.jsx';
import { InlineError } from '../../components/Feedback/InlineError.jsx';
import { useToast } from '../../components/Feedback/ToastProvider.jsx';
import { CodeField } from '../../components/Forms/CodeField.jsx';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import {
  selectUser,
  useConfirmEmailMutation,
  useResendEmailCodeMutation,
} from '../../store/account.js';

export function ConfirmEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { email } = useSelector(selectUser);
  const showToast = useToast();
  const [confirmEmail] = useConfirmEmailMutation();
  const resendMutation = useResendEmailCodeMutation();
  const form = useSchemaForm({
    schema: emailConfirmationSchema,
    defaultValues: { code: '' },
    async onSubmit(values) {
      await confirmEmail(values).unwrap();
      showToast({ message: t('screens.confirmEmail.confirmed') });
      navigation.goBack();
    },
  });

  return (
    <AuthLayout
      title={t('screens.confirmEmail.title')}
      message={t('screens.confirmEmail.message')}
      footer={
        <>
          <ResendCodeButton mutation={resendMutation} />
          <Button
            variant="textOnGradient"
            label={t('screens.confirmEmail.wrongAddress')}
            onPress={() => navigation.navigate('change-email')}
          />
        </>
      }
    >
      <CodeRecipient email={email} />
      <CodeField form={form} />
      <InlineError error={form.error} />
      <Button
        label={t('screens.confirmEmail.submit')}
        isPending={form.isPending}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}
