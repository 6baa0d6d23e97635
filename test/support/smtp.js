import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from './assertions.js';

/** Starts an SMTP server on loopback. `messages` holds `{ from, to, subject, text }`, oldest first. */
export async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const { from, subject, text } = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo) {
        messages.push({ from: from.value[0].address, to: address, subject, text });
      }
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  /** Resolves with the latest message to `email` whose text matches `pattern`. */
  const waitForMessage = (email, pattern = /./) =>
    waitUntil(() => messages.findLast(({ to, text }) => to === email && pattern.test(text)));

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    waitForMessage,
    async waitForCode(email) {
      const codePattern = /^\d{6}$/m;
      const { text } = await waitForMessage(email, codePattern);
      return text.match(codePattern)[0];
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
