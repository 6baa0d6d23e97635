import { useDispatch } from 'react-redux';
import { AuthLayout } from '../../components/Account/AuthLayout.jsx';
import { ProfileFields } from '../../components/Account/ProfileFields.jsx';
import { Button } from '../../components/Controls/Button.jsx';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useProfileDraftForm } from '../../hooks/useProfileForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { signOut } from '../../store/account.js';
import { saveProfileEdits } from '../../store/profileDraft.js';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useProfileDraftForm(() => dispatch(saveProfileEdits()));
  const signOutAction = useAsyncAction(() => dispatch(signOut()));
  return (
    <AuthLayout
      mood="glad"
      hasBackButton={false}
      title={t('screens.profileSetup.title')}
      message={t('screens.profileSetup.message')}
      footer={
        <Button
          variant="textOnGradient"
          label={t('actions.signOut')}
          isPending={signOutAction.isPending}
          onPress={signOutAction.run}
        />
      }
    >
      <ProfileFields form={form} />
      <Button label={t('actions.continue')} isPending={form.isPending} onPress={form.submit} />
    </AuthLayout>
  );
}
