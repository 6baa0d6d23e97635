import { getEndOfDay, runInPast } from './clock.js';

const DAYS_AGO = 6;

/** `dayOffset` is the due day, counted from today, so the first two leave people overdue. */
const DEADLINES = [
  { name: 'tyler', title: 'Aid summary', scope: 'program', dayOffset: -3 },
  { name: 'lucia', title: 'Student agreement', scope: 'person', dayOffset: -1 },
  { name: 'samuel', title: 'File your aid application', scope: 'person', dayOffset: 9 },
];

export async function seedAdvising(server, users) {
  const { dana, fatima } = users;
  for (const { name, title, scope, dayOffset } of DEADLINES) {
    const path = `/applicants/${users[name].id}/deadlines`;
    const task = (await dana.api.get(path)).tasks.find((item) => item.title === title);
    const dueAt = await getEndOfDay(server, dayOffset);
    await runInPast(server, DAYS_AGO, () => dana.api.post(path, { ...task, scope, dueAt }));
  }
  const estimate = { status: 'in_progress', aidAmount: 3700 };
  await runInPast(server, DAYS_AGO, () => dana.api.patch(`/applicants/${fatima.id}/aid`, estimate));
}
