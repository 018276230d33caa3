import { isAtClauseStart, isBeforeTime, isComplete } from '../phraseContext';
import type { PhraseContext } from '../types';

/** Words and names that start with a relative day. */
const RELATIVE_DAY_WORD =
  /^(?:明日(?:葉|香|花|美|菜|奈)|今日(?:子|日)|きょう(?:だい|み|と(?!り|ど)|し(?:つ|ゅ)|か[いし]|りょく|よう|そう|つう)|あす(?!から|まで|じゅう|あさ|[にはのもやで])[ぁ-ん]|あした(?:ば|か(?![らいうえ]))|本日(?:休業|限[定り]))/;

export function isRelativeDay(context: PhraseContext): boolean {
  const { text, before, after } = context;
  if (RELATIVE_DAY_WORD.test(text + after)) return false;
  // 説明日, 日本日程 and 勉強 written in kana (べんきょう) contain a relative day by accident.
  if (text.startsWith('明日')) return !/[説証照透]$/.test(before);
  if (text.startsWith('本日')) return !/[日基見絵資\d]$/.test(before);
  return !/^(?:きょう|あす)/.test(text) || !/[ぁ-ん]$/.test(before) || /[をはにへで]$/.test(before);
}

/** Programmes, and nouns that a weekday classifies: 金曜ロードショー, 日曜大工. */
const WEEKDAY_COMPOUND =
  /^(?:会(?![議社場計食])|ロードショー|ドラマ|劇場|大工|学校|市(?![役民場])|版|サスペンス|どうでしょう|美術館|討論|ダイヤ|限定|定休|休み|営業|診療|始まり|から夜ふかし|のダウンタウン|のたわわ|[ァ-ー]+デー(?!ト|タ))/;

/** A compound that describes another noun: 土曜保育の申込書. A time of day is no such compound. */
const ATTRIBUTIVE_COMPOUND =
  /^(?![朝昼夕夜晩午中]|締|〆|期限|必着|提出)(?:[一-龥]{2}|[ァ-ー]{2,})の/;

export function isWeekday({ after, hasAffix }: PhraseContext): boolean {
  return !WEEKDAY_COMPOUND.test(after) && (hasAffix || !ATTRIBUTIVE_COMPOUND.test(after));
}

/** Without a month, "3日" is also three days. */
export function isDayAlone(context: PhraseContext): boolean {
  const { text, before, after, isDeadline } = context;
  if (/[泊第週丸残]$|(?<![予契解節])約$|(?:あと|残り|週に|月に|最低|最大)$/.test(before))
    return false;
  if (
    /^に\d*[\d一二三]+(?:回|度|本|錠)|^ ?[\d一二三]+(?:回|度|本|錠|分|時間|個|万|歩|ページ)/.test(
      after,
    )
  )
    return false;
  // 一日中 is "all day".
  if (/^[1一]日$/.test(text) && /^(?:中|じゅう)(?!に)/.test(after)) return false;
  if (isDeadline || text.includes('(') || isBeforeTime(context)) return true;
  if (/^(?:に|は)/.test(after)) return true;
  return (
    !/^[1一]日$/.test(text) &&
    (isComplete(context) || (isAtClauseStart(context) && after.startsWith(' ')))
  );
}

/** A period is a due date only with a particle or set apart: 週末起業 and 年末調整 are nouns. */
export function isSetApart(context: PhraseContext): boolean {
  return context.hasAffix || isComplete(context) || context.after.startsWith(' ');
}

/** A line may start with a month and no particle, unless the two form a noun such as 月末処理. */
export function isMonthPeriod(context: PhraseContext): boolean {
  return (
    isSetApart(context) ||
    (isAtClauseStart(context) && !/^(?:処理|締|残高|在庫|業務|予定|目標|号|分)/.test(context.after))
  );
}
