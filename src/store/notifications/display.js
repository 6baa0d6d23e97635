import { getNoticeCategory, getNoticeTopic, isCategoryEnabled } from '@larkway/domain/notices';
import { createTranslator } from '../../utils/translate.js';
import { selectUser } from '../account.js';
import { selectLanguage } from '../preferences.js';
import { selectAreNotificationsDenied } from './permission.js';

/** Each category is an Android channel, which the user can also manage in the system settings. */
export const attachChannel = ({ category, ...notification }, t) => ({
  ...notification,
  channel: { id: category, name: t(`notifications.channels.${category}`) },
});

/** Shows `{ category, id, title, body, link }` now, unless the category's toggle is off. */
export const showNotification =
  (notification) =>
  async (_dispatch, getState, { device }) => {
    const state = getState();
    if (selectAreNotificationsDenied(state)) return;
    if (!isCategoryEnabled(selectUser(state), notification.category)) return;
    const { t } = createTranslator(selectLanguage(state));
    await device.notifications.display(attachChannel(notification, t));
  };

/** Shows a notice that arrived over the socket or from the push gateway. */
export const showNotice =
  ({ kind, link }) =>
  (dispatch, getState) => {
    const topic = getNoticeTopic(kind);
    // The phone schedules deadline reminders itself. An unknown kind comes from a newer server.
    if (!topic || kind === 'deadline_reminder') return;
    const { t } = createTranslator(selectLanguage(getState()));
    dispatch(
      showNotification({
        category: getNoticeCategory(kind),
        id: `notice/${link}`,
        title: t(`notifications.topics.${topic}`),
        body: t('notifications.openNotice'),
        link,
      })
    );
  };
