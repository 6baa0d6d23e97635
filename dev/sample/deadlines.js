import { DAY_MS, toEpochMs } from '@larkway/domain/time';

const AID_BY_NAME = {
  marisol: { status: 'awarded', aidAmount: 4500 },
  andre: { status: 'awarded', aidAmount: 3697.5 },
  keisha: { status: 'awarded', aidAmount: 4000 },
  fatima: { status: 'in_progress', aidAmount: 3700 },
  theo: { status: 'awarded', aidAmount: 4000 },
  imani: { status: 'awarded', aidAmount: 4250 },
  jun: { status: 'awarded', aidAmount: 4000 },
  rosa: { status: 'awarded', aidAmount: 4500 },
  amara: { status: 'awarded', aidAmount: 4000 },
  declan: { status: 'denied' },
};

const addDays = (instant, dayCount) => new Date(toEpochMs(instant) + dayCount * DAY_MS);

async function findDeadline(user, linkType) {
  const { items } = await user.api.get('/deadlines');
  return items.find((deadline) => deadline.linkType === linkType);
}

export async function seedAidAndDeadlines(_server, users) {
  const { dana, astrid, samuel, theo } = users;
  for (const [name, aid] of Object.entries(AID_BY_NAME)) {
    const { id, api } = users[name];
    const { items } = await api.get('/aid');
    await api.patch(`/aid/items/${items[0].id}`, { done: true });
    await dana.api.patch(`/applicants/${id}/aid`, aid);
  }

  const aidDeadline = await findDeadline(samuel, 'aid');
  await dana.api.patch(`/applicants/${samuel.id}/deadlines/${aidDeadline.id}`, {
    dueAt: addDays(aidDeadline.dueAt, 7),
  });

  const quiz = await findDeadline(astrid, 'course');
  const problemSet = await astrid.api.post(`/courses/${quiz.linkId}/deadlines`, {
    title: 'Problem set 4',
    dueAt: addDays(quiz.dueAt, -2),
  });
  await theo.api.patch(`/deadlines/${problemSet.id}`, { done: true });
}
