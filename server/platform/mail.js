import nodemailer from 'nodemailer';

/** Returns the mail interface: `sendMail({ to, subject, text })`, which rejects if delivery fails. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(smtpUrl);
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text });
    },
  };
}
