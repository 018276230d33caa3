import type { Locale } from '../common/enums.js';
import type { Mail } from '../mail/mail.js';

const TEXTS = {
  en: {
    createSubject: (name: string) => `${name} shared a task with you on Tendril`,
    closing:
      "Sign in to the Tendril app with this address and you'll find it there. If you weren't expecting it, you can ignore this e-mail.",
  },
  he: {
    createSubject: (name: string) => `משימה מאת ${name} מחכה לך ב־Tendril`,
    closing:
      'כדי לראות אותה, יש להיכנס לאפליקציית Tendril עם הכתובת הזו. אם לא ציפית להודעה, אפשר להתעלם ממנה.',
  },
  es: {
    createSubject: (name: string) => `${name} ha compartido una tarea contigo en Tendril`,
    closing:
      'Inicia sesión en la app de Tendril con esta dirección y la encontrarás allí. Si no la esperabas, ignora este correo.',
  },
  ja: {
    createSubject: (name: string) => `${name}さんがTendrilでタスクを共有しました`,
    closing:
      'このメールアドレスでTendrilアプリにサインインすると確認できます。心当たりがない場合は、このメールを無視してください。',
  },
};

/** Written in the sender's language, since the recipient has not chosen one. */
export function createInvitationMail(
  to: string,
  sender: { name: string; locale: Locale },
  taskTitle: string,
): Mail {
  const { createSubject, closing } = TEXTS[sender.locale];
  const subject = createSubject(sender.name);
  return {
    to,
    locale: sender.locale,
    subject,
    introduction: subject,
    highlight: taskTitle,
    closing,
  };
}
