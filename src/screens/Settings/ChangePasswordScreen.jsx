import { passwordChangeSchema } from '@larkway/domain/accounts';
import { InlineError } from '../../components/Feedback/InlineError.jsx';
import { useToast } from '../../components/Feedback/ToastProvider.jsx';
import { PasswordField } from '../../components/Forms/PasswordField.jsx';
import { SettingsFormLayout } from '../../components/Settings/SettingsFormLayout.jsx';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useChangePasswordMutation } from '../../store/account.js';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { password: '', newPassword: '' },
    async onSubmit(values) {
      await changePassword(values).unwrap();
      showToast({ message: t('screens.changePassword.saved') });
      navigation.goBack();
    },
  });

  return (
    <SettingsFormLayout
      title={t('screens.changePassword.title')}
      icon="cellphone-lock"
      message={t('screens.changePassword.message')}
      form={form}
    >
      <PasswordField
        form={form}
        nextName="newPassword"
        label={t('screens.changePassword.current')}
      />
      <PasswordField form={form} isNew name="newPassword" label={t('fields.newPassword')} />
      <InlineError error={form.error} />
    </SettingsFormLayout>
  );
}
