/** The test college's photo ID deadline: 15 January, 23:59 in New York. */
export const PHOTO_ID_DUE_AT = '2027-01-16T04:59:00.000Z';

export async function findDeadline(user, title = 'Send your photo ID') {
  const { items } = await user.api.get('/deadlines');
  return items.find((deadline) => deadline.title === title);
}

/** Returns the user's newest notices, or only those of `kind`. */
export async function listNotices(user, kind) {
  const { items } = await user.api.get('/notices');
  return items.filter((notice) => !kind || notice.kind === kind);
}

/** Runs the sweeps and returns the mail that `user` has received. */
export async function listNoticeMail(server, user) {
  await server.runPeriodicTasks();
  return server.mailbox.messages.filter(({ to }) => to === user.email);
}
