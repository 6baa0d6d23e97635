import { isIdentityLocked } from '@larkway/domain/enrollment';
import { isLearner } from '@larkway/domain/roles';
import { useSelector } from 'react-redux';
import { ProfileFields } from '../../components/Account/ProfileFields.jsx';
import { useToast } from '../../components/Feedback/ToastProvider.jsx';
import { SettingsFormLayout } from '../../components/Settings/SettingsFormLayout.jsx';
import { useProfileForm } from '../../hooks/useProfileForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectUser } from '../../store/account.js';
import { useGetApplicationQuery } from '../../store/application.js';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const user = useSelector(selectUser);
  const { data: application } = useGetApplicationQuery(undefined, { skip: !isLearner(user) });
  const statuses = {
    applicationStatus: application?.status,
    enrollmentStatus: application?.enrollmentStatus,
  };
  const form = useProfileForm(() => {
    showToast({ message: t('screens.profile.saved') });
    navigation.goBack();
  });

  return (
    <SettingsFormLayout
      title={t('screens.profile.title')}
      message={t('screens.profileSetup.message')}
      form={form}
    >
      <ProfileFields form={form} isIdentityLocked={isIdentityLocked(statuses)} />
    </SettingsFormLayout>
  );
}
