import { isAtClauseEnd, isAtClauseStart, isBeforeTime, isComplete } from '../phraseContext';
import type { PhraseContext } from '../types';

/** Nouns that "היום", "הערב" or "השבוע" completes: "agenda", "dish of the day", a newspaper. */
const CONSTRUCT_NOUN = new RegExp(
  '(?:^| )[ובלהמ]{0,2}(?:' +
    'סדר|מנת|ישראל|במשך|אמצע|ארוחת|שמלת|פרשת|סיכום|עובד|מנורת|שאר|המשך|תחילת|סוף|לאורך|את|' +
    'שגרת|לו"?ז|תפריט|מבצע|מבצעי|חדשות|נושא|קרם|שער|תקציב|הוצאות|הכנסות|משימות|תכנון|תחזית|' +
    'מילת|שאלת|תמונת|טיפ|שעות|אירועי|כותרות|מהדורת|תפילת|יעדי' +
    ') $',
);

/** Words after which ראשון is short for the city of Rishon LeZion. */
const LOCATION_CUE = /(?:לגור|גרה?|דיר(?:ה|ות)|חני?יה|סניף|קניון|מלון|מסעדה) ב$/;

/** Verbs and nouns after which a bare ordinal counts: "chapter three", "second round". */
const COUNTED_NOUN =
  /(?:^| )[ובלהמ]{0,2}(?:פרק|סבב|חלק|שלב|תואר|ילד|מקום|צד|מפתח|סט|עותק|דור|גלגל|רבעון|סמסטר|מועד|חיסון|תשלום|ניסיון|נסיון|ראיון|מסך|רכב|כרך|שיעור|מפגש|טיפול|עמוד|חוש|עולם|גיל|סיבוב|זוג|דבר|רושם|כיתה|סוג|ארוחת|קבלת|חדר|עם|אצל|את) $/;

const FUNCTION_WORD = /^ (?:עם|אצל|את|אחרי|לפני|[בל][א-ת]{2,})/;

export function endsPhrase(context: PhraseContext): boolean {
  return isComplete(context) || FUNCTION_WORD.test(context.after);
}

export function isNotConstruct({ text, before }: PhraseContext): boolean {
  return !text.startsWith('ה') || !CONSTRUCT_NOUN.test(before);
}

/** Without "יום", a weekday is also an ordinal, and שני is a name and the number two. */
export function isWeekday(context: PhraseContext): boolean {
  const { text, before, after, isDeadline } = context;
  if (text.startsWith('יום')) return !/^ (?:של|ללימודים|בעבודה|בגן)/.test(after);
  if (text.endsWith("'")) return isDeadline && !/[א-ת]' עד $/.test(before);
  if (text === 'ראשון' && LOCATION_CUE.test(before)) return isBeforeTime(context);
  if (isDeadline) return text !== 'שני' || endsPhrase(context);
  if (/(?:^| )ו?ב$/.test(before)) return text !== 'שני' || endsPhrase(context);
  if (/(?:^| )ו?ל$/.test(before)) return !/^(?:ראשון|שני|שבת)$/.test(text) && isComplete(context);
  if (COUNTED_NOUN.test(before)) return false;
  if (isBeforeTime(context)) return true;
  if (isAtClauseStart(context))
    return !/^(?:ראשון|שני)$/.test(text) || after.startsWith(' ל') || isAtClauseEnd(context);
  return /^(?:רביעי|חמישי)$/.test(text) && isAtClauseEnd(context);
}

/** "עוד שבוע" is also "one more week", as in "ask for one more week of leave". */
export function isDuration(context: PhraseContext): boolean {
  if (!context.text.startsWith('עוד')) return true;
  const isRequest = /(?:לבקש|להוסיף|להאריך|לקחת|צריך|נשאר|נשארו) $/.test(context.before);
  return !isRequest && !/^ (?:של|חופש)/.test(context.after);
}

/** Streets are named after dates, and מאי and יוני are given names: "give 20 to Yoni". */
export function isDayAndMonth({ text, before, hasAffix }: PhraseContext): boolean {
  if (/(?:רחוב|רח'|שדרות|כיכר) ה?-?$/.test(before)) return false;
  return / ל(?:מאי|יוני)$/.test(text) ? hasAffix : /\d| [בל]/.test(text);
}
