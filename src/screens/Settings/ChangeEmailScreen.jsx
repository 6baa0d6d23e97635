import { emailChangeSchema } from '@larkway/domain/accounts';
import { InlineError } from '../../components/Feedback/InlineError.jsx';
import { EmailField } from '../../components/Forms/EmailField.jsx';
import { PasswordField } from '../../components/Forms/PasswordField.jsx';
import { SettingsFormLayout } from '../../components/Settings/SettingsFormLayout.jsx';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useChangeEmailMutation } from '../../store/account.js';

export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const [changeEmail] = useChangeEmailMutation();
  const form = useSchemaForm({
    schema: emailChangeSchema,
    defaultValues: { email: '', password: '' },
    async onSubmit(values) {
      const { emailConfirmed } = await changeEmail(values).unwrap();
      if (emailConfirmed) navigation.goBack();
      else navigation.popTo('confirm-email');
    },
  });

  return (
    <SettingsFormLayout
      title={t('screens.changeEmail.title')}
      icon="email-fast-outline"
      message={t('screens.changeEmail.message')}
      form={form}
    >
      <EmailField form={form} nextName="password" label={t('screens.changeEmail.newEmail')} />
      <PasswordField form={form} />
      <InlineError error={form.error} />
    </SettingsFormLayout>
  );
}
