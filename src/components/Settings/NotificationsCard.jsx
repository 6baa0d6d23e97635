import { useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectUser, useUpdateMeMutation } from '../../store/account.js';
import { useToast } from '../Feedback/ToastProvider.jsx';
import { Card } from '../Layout/Card.jsx';
import { SwitchRow } from '../Controls/SwitchRow.jsx';

const TOGGLE_ICONS = {
  notifyDeadlines: 'timer-sand',
  notifyMessages: 'message-text-outline',
  notifyLiveSessions: 'video-outline',
};

export function NotificationsCard() {
  const { t, translateError } = useTranslation();
  const showToast = useToast();
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  const values = { ...useSelector(selectUser), ...(isLoading && originalArgs) };

  async function saveToggle(name, isOn) {
    const { error } = await updateMe({ [name]: isOn });
    if (error) showToast({ message: translateError(error) });
  }

  return (
    <Card icon="bell-outline" title={t('screens.settings.notifications')}>
      {Object.entries(TOGGLE_ICONS).map(([name, icon]) => (
        <SwitchRow
          key={name}
          hasDivider
          icon={icon}
          iconColor="muted"
          title={t(`screens.settings.${name}`)}
          subtitle={t(`screens.settings.${name}Hint`)}
          isOn={values[name]}
          onChange={(isOn) => saveToggle(name, isOn)}
        />
      ))}
    </Card>
  );
}
