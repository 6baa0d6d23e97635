import { isIdentityLocked } from '@larkway/domain/enrollment';
import { isLearner } from '@larkway/domain/roles';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ProfileFields } from '../../components/Account/ProfileFields.jsx';
import { UnsavedChangesGuard } from '../../components/Dialogs/UnsavedChangesGuard.jsx';
import { useToast } from '../../components/Feedback/ToastProvider.jsx';
import { SettingsFormLayout } from '../../components/Settings/SettingsFormLayout.jsx';
import { useProfileForm } from '../../hooks/useProfileForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectUser } from '../../store/account.js';
import { useGetApplicationQuery } from '../../store/application.js';
import { saveProfile } from '../../store/profileDraft.js';

export function ProfileScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const user = useSelector(selectUser);
  const { data: application } = useGetApplicationQuery(undefined, { skip: !isLearner(user) });
  const statuses = {
    applicationStatus: application?.status,
    enrollmentStatus: application?.enrollmentStatus,
  };
  const [isSaved, setIsSaved] = useState(false);
  const dispatch = useDispatch();
  const form = useProfileForm(user, saveChanges);
  const { isDirty, dirtyFields } = form.formState;

  // An unchanged field is left out, so that it cannot undo a change by an advisor or another phone.
  async function saveChanges(values) {
    const changes = Object.entries(values).filter(([name]) => dirtyFields[name]);
    if (isDirty) await dispatch(saveProfile(Object.fromEntries(changes)));
    showToast({ message: t('screens.profile.saved') });
    setIsSaved(true);
  }

  return (
    <SettingsFormLayout
      title={t('screens.profile.title')}
      icon="shield-lock-outline"
      message={t('screens.profileSetup.message')}
      form={form}
    >
      <ProfileFields form={form} isIdentityLocked={isIdentityLocked(statuses)} />
      <UnsavedChangesGuard isDirty={isDirty} isSaved={isSaved} />
    </SettingsFormLayout>
  );
}
