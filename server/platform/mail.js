import nodemailer from 'nodemailer';
import { isLoopbackUrl } from './config.js';

const SMTP_TIMEOUT_MS = 20_000;

/** Returns the mail interface: `sendMail({ to, subject, text })`, which rejects if delivery fails. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    // Mail carries sign-in codes, so it never leaves this machine unencrypted.
    requireTLS: !isLoopbackUrl(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text });
    },
  };
}
