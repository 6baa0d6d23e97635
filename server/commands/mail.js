import { OperatorError } from '../platform/errors.js';

/** Wraps `mailer` so that a delivery failure prints as one line with the SMTP server's reason. */
export const createReportingMailer = (mailer) => ({
  async sendMail(message) {
    try {
      await mailer.sendMail(message);
    } catch (error) {
      const reason = error.message.replace(/\s+/g, ' ');
      throw new OperatorError(`The mail was not sent (${reason}): check SMTP_URL and MAIL_FROM.`);
    }
  },
});

export async function sendTestMail({ mailer, config }, email) {
  await createReportingMailer(mailer).sendMail({
    to: email,
    subject: 'Larkway test mail',
    text: `The Larkway server at ${config.publicUrl} can send mail.\n`,
  });
  return `Sent a test mail to ${email}.`;
}
