import { useTranslation } from '../../hooks/useTranslation.js';
import { useWithdrawApplicationMutation } from '../../store/application.js';
import { ConfirmButton } from '../Dialogs/ConfirmButton.jsx';

export function WithdrawApplicationButton() {
  const { t } = useTranslation();
  const [withdrawApplication] = useWithdrawApplicationMutation();
  return (
    <ConfirmButton
      variant="textDanger"
      label={t('screens.application.withdraw')}
      dialog={{
        isDestructive: true,
        title: t('screens.application.withdrawTitle'),
        message: t('screens.application.withdrawMessage'),
        confirmLabel: t('actions.withdraw'),
      }}
      onConfirm={() => withdrawApplication().unwrap()}
    />
  );
}
