import { useDispatch, useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import {
  enableNotifications,
  selectAreNotificationsDenied,
} from '../../store/notifications/permission.js';
import { Banner } from '../Feedback/Banner.jsx';

/** Renders nothing unless the phone denies notifications. */
export function NotificationsBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  if (!useSelector(selectAreNotificationsDenied)) return null;
  return (
    <Banner
      icon="bell-off-outline"
      message={t('notifications.denied')}
      actionLabel={t('notifications.enable')}
      onAction={() => dispatch(enableNotifications())}
    />
  );
}
