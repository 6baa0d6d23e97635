import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useRestartApplicationMutation } from '../../store/application.js';
import { Button } from '../Controls/Button.jsx';
import { useToast } from '../Feedback/ToastProvider.jsx';

export function ApplyAgainButton() {
  const { t, translateError } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [restartApplication, { isLoading }] = useRestartApplicationMutation();

  async function handlePress() {
    const { error } = await restartApplication();
    if (error) showToast({ message: translateError(error) });
    else navigation.navigate('application');
  }

  return (
    <Button
      variant="gold"
      icon="restart"
      label={t('screens.application.applyAgain')}
      isPending={isLoading}
      onPress={handlePress}
    />
  );
}
