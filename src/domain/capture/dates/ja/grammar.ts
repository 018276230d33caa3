import type { DateGrammar } from '../types';
import { JAPANESE_RULES } from './rules';

const DEADLINE_NOUN = '締め?切り?|〆切|しめきり|期限|期日|納期';
const TIME_OF_DAY =
  '[\\d一二三四五六七八九十]+(?:時|:\\d)|午前|午後|朝(?!礼|会|食|刊|ご)|昼(?![食ご])|夕方|夜|晩(?!ご|御|飯)|正午|お昼|ランチ後';

/** A past verb that describes a noun: 金曜に届いた荷物. */
const PAST_CLAUSE =
  /^に(?:[一-龥ァ-ー]{1,4}[^にをとでへのはがも一-龥]{0,3}|もらっ)(?:た|んだ)(?:[一-龥ァ-ー]|もの|やつ|こと|$)/;

export const JAPANESE_GRAMMAR: DateGrammar = {
  script: /[\u3040-\u30ff\u4e00-\u9fff]/,
  rules: JAPANESE_RULES,
  prefix: new RegExp(`(?:(?:${DEADLINE_NOUN})(?:は|が|:)? ?|遅くとも)$`),
  suffix: new RegExp(
    `^(?: ?(?:まで|迄)(?:には?|の)?|(?:中|じゅう)(?:には?|(?![\u4e00-\u9fff])|(?=提出|対応|返信|連絡))|のうちに| ?が?(?:${DEADLINE_NOUN}|必着)[のでだ]?|(?:頃|ごろ|あたり)?(?:には?(?![んゅっ]|もつ)|は(?![んっ]|がき|さみ|ちみつ))|こそ|の(?=${TIME_OF_DAY}))`,
  ),
  deadlineAffix: new RegExp(`まで|迄|中|じゅう|うち|必着|遅くとも|${DEADLINE_NOUN}`),
  rejectedBefore: /(?:毎週|毎月|毎年|隔週|毎|各)の? ?$/,
  // の makes the date a description of the noun after it: 明日の会議 is "tomorrow's meeting".
  rejectedAfter: new RegExp(
    `^(?:の(?!${TIME_OF_DAY})|への|的|さん(?!ぽ)|様(?!子)|という|から|以降|より|以外|ごとに?(?![ぁ-ん])|おき|(?:毎|分|間|目|前|付け?|号|用|締め)(?![一-龥])|連続|時点|現在|[~〜]|(?:だっ|でし)た)`,
  ),
  isPast: ({ after }) => PAST_CLAUSE.test(after),
};
