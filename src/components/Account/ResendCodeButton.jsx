import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { useToast } from '../Feedback/ToastProvider.jsx';

/** `mutation` is the tuple of the mutation hook that mails the code, and `body` is its argument. */
export function ResendCodeButton({ mutation: [resendCode, { isLoading }], body }) {
  const { t, translateError } = useTranslation();
  const showToast = useToast();

  async function handlePress() {
    const { error } = await resendCode(body);
    showToast({ message: error ? translateError(error) : t('screens.confirmEmail.codeSent') });
  }

  return (
    <Button
      variant="textOnGradient"
      label={t('screens.confirmEmail.resend')}
      isPending={isLoading}
      onPress={handlePress}
    />
  );
}
