import { localizeText } from '@larkway/domain/languages';

const TEMPLATES = {
  confirm_email: {
    en: {
      subject: 'Confirm your email for Larkway',
      instruction: 'Enter this code in Larkway to confirm your email. It works for 24 hours.',
    },
    es: {
      subject: 'Confirma tu correo en Larkway',
      instruction: 'Escribe este código en Larkway para confirmar tu correo. Sirve por 24 horas.',
    },
  },
  reset_password: {
    en: {
      subject: 'Reset your Larkway password',
      instruction: 'Enter this code in Larkway to choose a new password. It works for one hour.',
    },
    es: {
      subject: 'Cambia tu contraseña de Larkway',
      instruction:
        'Escribe este código en Larkway para elegir otra contraseña. Sirve por una hora.',
    },
  },
  invitation: {
    en: {
      subject: 'Your college invited you to Larkway',
      instruction:
        'Open Larkway, choose "Sign in", then "I have a staff invitation", and enter this code. It works for 7 days.',
    },
  },
};

const FOOTERS = {
  en: 'If you were not expecting this, you can ignore it. Never share the code.',
  es: 'Si no esperabas este correo, puedes ignorarlo. Nunca compartas el código.',
};

export function composeCodeMail({ purpose, email, language }, code) {
  const { subject, instruction } = localizeText(TEMPLATES[purpose], language);
  const footer = localizeText(FOOTERS, language);
  return { to: email, subject, text: `${instruction}\n\n${code}\n\n${footer}\n` };
}
