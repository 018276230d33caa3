// Finds questions and requests in a comment. All four languages' patterns apply to every comment,
// because a team writes in several, whatever the reader's language is.

export interface ParsedRequest {
  kind: 'request' | 'question';
  /** A request as an instruction ("Look at row 14"), or a question as it was asked. */
  text: string;
  /** The sentence that contains it. */
  sentence: string;
}

/** A sentence ends at a line break, at Japanese punctuation, or at `.?!` before a space. */
const SENTENCE_BOUNDARY = /\n+|(?<=[。？！])|(?<=[?!]|(?<!\b(?:Mrs?|Ms|Dr|Sra?|e\.g|i\.e))\.)\s+/u;

/** The first group of each is the requested action. */
const REQUEST_PATTERNS = [
  /\b(?:can|could|would|will) you (?!be\b|like\b|believe\b|prefer\b|rather\b|mind\b)(?:please |also |just )*(.+)/iu,
  /\b(?:I|we) need you to (.+)/iu,
  /\b(?:don['’]t forget to|^remember to|^make sure to) (.+)/iu,
  /(?:^|[,:] )(?:please|pls),? (?!note\b|find attached\b|ignore\b|disregard\b)(.+)/iu,
  /(?:^|[¿,:]\s*)(?:puedes|podrías|podrias|podéis|te importaría|no olvides|acuérdate de),? (?:por favor,? )?(.+)/iu,
  /(?:^|[¿,:]\s*)(?:por favor|porfa),? (.+)/iu,
  /(?:^|\s)(?:תוכלי?|תוכלו|את יכולה|אתה יכול|אל תשכחי?|נא) (?:בבקשה )?(ל.+)/u,
  /(?:^|[,:] )בבקשה,? (.+)/u,
  /^(?!yes\b|no\b|sí|si\b|כן)(.{6,}?),? (?:please|por favor|בבקשה)[.!?]*$/iu,
];

const JAPANESE_ADDRESSEE = /^[^、]{1,12}(?:さん|様|くん|ちゃん)、/u;
const JAPANESE_REQUEST_ENDING =
  /(?:ください|下さい|(?:もらえ|いただけ|頂け|くれ)(?:ますか|ませんか|る(?=[?？]))|お願い(?:します|いたします|できますか))/u;
/** The two te-forms whose dictionary form needs no lexicon: a Sino-Japanese noun with する, and 見る. */
const JAPANESE_TE_FORM = /(?<=\p{Script=Han}{2}|[\p{Script=Katakana}ーを])して$|(?<=見)て$/u;

const QUESTION_ENDING =
  /[?？]["”»」)!！\s\p{Extended_Pictographic}]*$|(?:です|ます|ません|でしょう|ました)か。?$/u;

/** Greetings and formulas that look like a question or a request and ask for nothing. */
const COURTESY_PATTERN =
  /^¿?(?:how are you|how['’]s it going|really|right|isn['’]t|qué tal|cómo estás|en serio|verdad|מה שלומך|מה נשמע|באמת)(?: that \p{L}+)?[?!]*$|よろしくお願い|お元気ですか|(?:ご安心|ご了承|お待ち)ください/iu;

/** The author withdraws their earlier questions and requests. */
const RETRACTION_PATTERN =
  /\bnever ?mind\b|\bignore (?:that|my)\b|\bno need\b|\bfound it\b|olvídalo|no hace falta|ya lo encontré|לא משנה|אין צורך|הסתדרתי|解決しました|不要です|見つかりました/iu;

/** The lookbehind keeps the search linear in a long run of punctuation. */
const TRAILING_PUNCTUATION = /(?<![\s.!?。！？\p{Extended_Pictographic}])[\s.!?。！？\p{Extended_Pictographic}]+$/u;

function formatInstruction(text: string): string {
  return text
    .replace(TRAILING_PUNCTUATION, '')
    .replace(/,? (?:please|por favor|בבקשה)$/iu, '')
    .replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

function parseInstruction(sentence: string): string | undefined {
  const endingIndex = sentence.search(JAPANESE_REQUEST_ENDING);
  if (endingIndex > 0) {
    const stem = sentence.slice(0, endingIndex);
    const text = JAPANESE_TE_FORM.test(stem)
      ? stem.replace(JAPANESE_TE_FORM, (form) => (form === 'して' ? 'する' : 'る'))
      : sentence;
    return formatInstruction(text.replace(JAPANESE_ADDRESSEE, ''));
  }
  const action = REQUEST_PATTERNS.map((pattern) => pattern.exec(sentence)?.[1]).find(Boolean);
  return action && formatInstruction(action);
}

export function parseRequests(body: string): ParsedRequest[] {
  return body
    .replace(/\p{Cf}(?<!\u200d)/gu, '')
    .split(SENTENCE_BOUNDARY)
    .map((sentence) =>
      sentence
        .replace(/\s+/g, ' ')
        .replace(/^ ?[-*•] /, '')
        .trim(),
    )
    .filter((sentence) => /\p{L}/u.test(sentence) && !sentence.startsWith('>'))
    .filter((sentence) => !COURTESY_PATTERN.test(sentence))
    .flatMap((sentence): ParsedRequest[] => {
      const instruction = parseInstruction(sentence);
      if (instruction) return [{ kind: 'request', text: instruction, sentence }];
      return QUESTION_ENDING.test(sentence) ? [{ kind: 'question', text: sentence, sentence }] : [];
    });
}

export function isRetraction(body: string): boolean {
  return RETRACTION_PATTERN.test(body);
}
