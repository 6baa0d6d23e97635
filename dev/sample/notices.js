import { DAY_MS, toEpochMs } from '@larkway/domain/time';

const MAX_UNREAD_AGE_MS = 3 * DAY_MS;

export async function markOldNoticesRead({ context }, users) {
  const isOld = ({ createdAt }) => context.clock.now() - toEpochMs(createdAt) > MAX_UNREAD_AGE_MS;
  for (const { api } of Object.values(users)) {
    const notice = (await api.get('/notices')).items.find(isOld);
    if (notice) await api.post('/notices/read', { throughId: notice.id });
  }
}
