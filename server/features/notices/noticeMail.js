import { localizeText } from '@larkway/domain/languages';
import { getNoticeTopic } from '@larkway/domain/notices';

// Mail can be read by others, so it names no document, outcome, reason or amount.
const TEMPLATES = {
  document: {
    en: {
      subject: 'There is news about one of your documents',
      message: 'An advisor looked at one of your documents. Open Larkway to see what comes next.',
    },
    es: {
      subject: 'Hay novedades sobre uno de tus documentos',
      message: 'Revisamos uno de tus documentos. Abre Larkway para ver qué sigue.',
    },
  },
  application: {
    en: {
      subject: 'There is news about your application',
      message: 'There is a decision on your application. Open Larkway to read it.',
    },
    es: {
      subject: 'Hay novedades sobre tu solicitud',
      message: 'Ya hay una decisión sobre tu solicitud. Abre Larkway para leerla.',
    },
  },
  aid: {
    en: {
      subject: 'There is news about your financial aid',
      message: 'An advisor updated your financial aid. Open Larkway to see it.',
    },
    es: {
      subject: 'Hay novedades sobre tu ayuda financiera',
      message: 'Actualizamos tu ayuda financiera. Abre Larkway para verla.',
    },
  },
  session: {
    en: {
      subject: 'Your class schedule changed',
      message: 'One of your live sessions was moved or cancelled. Open Larkway to see which.',
      footer: 'You can turn these emails off in Settings.',
    },
    es: {
      subject: 'Tu horario de clases cambió',
      message: 'Una de tus sesiones en vivo se movió o se canceló. Abre Larkway para ver cuál.',
      footer: 'Puedes desactivar estos correos en Ajustes.',
    },
  },
  deadline: {
    en: {
      subject: 'Reminder: you have a deadline coming up',
      message:
        'You have something due soon. Open Larkway to finish it. If you need more time, message your advisor there.',
      dueLabel: 'Due',
      footer: 'You can turn these reminders off in Settings.',
    },
    es: {
      subject: 'Recordatorio: se acerca una fecha límite',
      message:
        'Tienes algo que vence pronto. Abre Larkway para terminarlo. Si necesitas más tiempo, escríbenos desde la app.',
      dueLabel: 'Vence',
      footer: 'Puedes desactivar estos recordatorios en Ajustes.',
    },
  },
};

const DUE_AT_OPTIONS = {
  weekday: 'long',
  month: 'long',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};

const formatDueAt = (dueAt, language, timeZone) =>
  new Date(dueAt).toLocaleString(`${language}-US`, { ...DUE_AT_OPTIONS, timeZone });

export function composeNoticeMail({ kind, link, params }, { email, language }, college) {
  const template = localizeText(TEMPLATES[getNoticeTopic(kind)], language);
  const paragraphs = [
    template.message,
    params.dueAt &&
      `${template.dueLabel}: ${formatDueAt(params.dueAt, language, college.timeZone)}`,
    // The item's own link would reveal the outcome of an application.
    `larkway://${params.deadlineId ? link : 'notices'}`,
    template.footer,
    `${college.name}\n${college.supportEmail}`,
  ];
  return {
    to: email,
    subject: template.subject,
    text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
  };
}
