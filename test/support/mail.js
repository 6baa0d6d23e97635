/** Runs the queued jobs and returns the messages sent to `email`, oldest first. */
export async function listMail(server, email) {
  await server.runJobs();
  return server.mailbox.messages.filter((message) => message.to === email);
}

export async function readLatestCode(server, email) {
  const messages = await listMail(server, email);
  return messages.at(-1).text.match(/^\d{6}$/m)[0];
}
