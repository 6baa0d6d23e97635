import { isLearner } from '@larkway/domain/roles';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectUser, useUpdateMeMutation } from '../../store/account.js';
import { SwitchRow } from '../Controls/SwitchRow.jsx';
import { useToast } from '../Feedback/ToastProvider.jsx';
import { Card } from '../Layout/Card.jsx';

const TOGGLE_ICONS = {
  notifyDeadlines: 'timer-sand',
  notifyMessages: 'message-text-outline',
  notifyLiveSessions: 'video-outline',
};

export function NotificationsCard() {
  const { t, translateError } = useTranslation();
  const showToast = useToast();
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  const user = { ...useSelector(selectUser), ...(isLoading && originalArgs) };
  // Staff get no deadline reminders.
  const toggles = Object.entries(TOGGLE_ICONS).filter(
    ([name]) => name !== 'notifyDeadlines' || isLearner(user)
  );

  async function saveToggle(name, isOn) {
    const { error } = await updateMe({ [name]: isOn });
    if (error) showToast({ message: translateError(error) });
  }

  return (
    <Card icon="bell-outline" title={t('screens.settings.notifications')}>
      {toggles.map(([name, icon]) => (
        <SwitchRow
          key={name}
          hasDivider
          icon={icon}
          iconColor="muted"
          title={t(`screens.settings.${name}`)}
          subtitle={t(`screens.settings.${name}Hint`)}
          isOn={user[name]}
          onChange={(isOn) => saveToggle(name, isOn)}
        />
      ))}
    </Card>
  );
}
