/** A mailer that keeps messages in memory, oldest first. */
export function createMailbox() {
  const messages = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
    },
  };
}
