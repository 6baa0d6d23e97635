import { getJoinOpensAtMs } from '@larkway/domain/events';
import { isCategoryEnabled } from '@larkway/domain/notices';
import { listDeadlineReminders } from '@larkway/domain/reminders';
import { isLearner } from '@larkway/domain/roles';
import { createSelector } from '@reduxjs/toolkit';
import { createFormatter } from '../../utils/format.js';
import { createTranslator } from '../../utils/translate.js';
import { selectUser } from '../account.js';
import { selectClockOffsetMs } from '../connection.js';
import { selectLanguage, selectLocale } from '../preferences.js';
import { watchState } from '../watchState.js';
import { attachChannel } from './display.js';
import { selectIsGranted } from './permission.js';
import { reminderSourcesSlice } from './reminderSources.js';

// Android holds 50 pending triggers per app.
const MAX_SCHEDULED_COUNT = 48;

// Triggers are inexact, so each text states the time of its item and not how soon that is.

const buildDeadlineReminder = ({ key, deadline, remindAt }, { t, formatDate, formatTime }) => ({
  category: 'deadlines',
  id: key,
  title: t('notifications.deadlineTitle'),
  body: t('notifications.deadlineBody', {
    date: formatDate(deadline.dueAt, 'weekdayMonthDay'),
    time: formatTime(deadline.dueAt),
  }),
  link: deadline.link,
  showAt: remindAt,
});

const buildSessionReminder = (session, { t, formatTime }) => ({
  category: 'liveSessions',
  id: `session/${session.liveRoomId}/${getJoinOpensAtMs(session)}`,
  title: t('notifications.sessionTitle', { time: formatTime(session.startAt) }),
  body: t('notifications.sessionBody'),
  link: `live/${session.liveRoomId}`,
  showAt: getJoinOpensAtMs(session),
});

/** Selects every enabled reminder, past ones included, with `showAt` on the phone's own clock. */
const selectReminders = createSelector(
  [
    reminderSourcesSlice.selectSlice,
    selectClockOffsetMs,
    selectIsGranted,
    selectUser,
    selectLanguage,
    selectLocale,
  ],
  ({ deadlines, sessions }, clockOffsetMs, isGranted, user, language, locale) => {
    if (!isGranted) return [];
    const text = { ...createTranslator(language), ...createFormatter(language, locale) };
    const deadlineReminders = isLearner(user) ? listDeadlineReminders(deadlines, 0) : [];
    return [
      ...deadlineReminders.map((reminder) => buildDeadlineReminder(reminder, text)),
      ...sessions.map((session) => buildSessionReminder(session, text)),
    ]
      .filter(({ category }) => isCategoryEnabled(user, category))
      .map((reminder) =>
        attachChannel({ ...reminder, showAt: reminder.showAt - clockOffsetMs }, text.t)
      )
      .sort((a, b) => a.showAt - b.showAt);
  }
);

/** Keeps the phone's scheduled notifications equal to the nearest reminders. Returns the stop function. */
export function startReminderScheduler(store, { device: { notifications } }) {
  // Empty at each launch, because Android drops the alarms of an app that was force-stopped.
  const scheduledContentById = new Map();
  let lastSync = Promise.resolve();
  let isStopped = false;

  async function syncReminders() {
    const pendingIds = await notifications.listScheduledIds();
    if (isStopped) return;
    // A trigger that is still pending after its time is only late, so it is kept.
    const reminders = selectReminders(store.getState())
      .filter(({ id, showAt }) => showAt > Date.now() || pendingIds.includes(id))
      .slice(0, MAX_SCHEDULED_COUNT);
    const obsoleteIds = pendingIds.filter(
      (id) => !reminders.some((reminder) => reminder.id === id)
    );
    if (obsoleteIds.length > 0) await notifications.cancelScheduled(obsoleteIds);

    for (const reminder of reminders) {
      const content = JSON.stringify(reminder);
      const isCurrent =
        pendingIds.includes(reminder.id) && scheduledContentById.get(reminder.id) === content;
      if (isStopped || isCurrent || reminder.showAt <= Date.now()) continue;
      await notifications.schedule(reminder);
      scheduledContentById.set(reminder.id, content);
    }
  }

  function enqueueSync() {
    lastSync = lastSync.then(syncReminders, syncReminders);
  }

  enqueueSync();
  const unsubscribe = watchState(store, selectReminders, enqueueSync);
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
