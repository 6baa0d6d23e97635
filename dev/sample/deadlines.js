import { getEndOfDay, runInPast } from './clock.js';

/** `dayOffset` is the due day, counted from today. */
const ASSIGNMENTS = [
  {
    title: 'Problem set 3',
    setDaysAgo: 11,
    dayOffset: -2,
    doneNames: ['theo', 'imani', 'rosa', 'amara'],
  },
  { title: 'Problem set 4', setDaysAgo: 4, dayOffset: 2, doneNames: ['imani'] },
];

export async function seedCourseDeadlines(server, users) {
  const { api } = users.astrid;
  const [course] = (await api.get('/teaching/overview')).courses;
  for (const { title, setDaysAgo, dayOffset, doneNames } of ASSIGNMENTS) {
    const dueAt = await getEndOfDay(server, dayOffset);
    await runInPast(server, setDaysAgo, async () => {
      const { id } = await api.post(`/courses/${course.id}/deadlines`, { title, dueAt });
      for (const name of doneNames) await users[name].api.patch(`/deadlines/${id}`, { done: true });
    });
  }
}
