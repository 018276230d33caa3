import type { Locale } from '../common/enums.js';
import type { Mail } from '../mail/mail.js';

const TEXTS = {
  en: {
    subject: 'Your Tendril sign-in code',
    introduction: 'Enter this code in Tendril to sign in:',
    closing: "It works once, for 10 minutes. If you didn't ask for it, you can ignore this e-mail.",
  },
  he: {
    subject: 'קוד הכניסה שלך ל־Tendril',
    introduction: 'כדי להיכנס, יש להזין את הקוד הזה ב־Tendril:',
    closing: 'הקוד חד־פעמי ותקף ל־10 דקות. אם לא ביקשת אותו, אפשר להתעלם מההודעה.',
  },
  es: {
    subject: 'Tu código para iniciar sesión en Tendril',
    introduction: 'Escribe este código en Tendril para iniciar sesión:',
    closing: 'Sirve una sola vez y caduca en 10 minutos. Si no lo pediste, ignora este correo.',
  },
  ja: {
    subject: 'Tendrilのサインインコード',
    introduction: 'Tendrilでこのコードを入力してサインインしてください。',
    closing:
      'コードは10分間、1回だけ使えます。心当たりがない場合は、このメールを無視してください。',
  },
};

export function createSignInMail(to: string, locale: Locale, code: string): Mail {
  return { to, locale, highlight: code, ...TEXTS[locale] };
}
