const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** Articles and particles, without diacritics. */
const STOP_WORDS = new Set('a an the our my el la los las un una את を の する'.split(' '));

const MIN_INFORMATIVE_WORD_COUNT = 3;

const THANKS =
  /thanks?(?: you)?|(?:so|very) much|(?:muchas )?gracias|תודה(?: רבה)?|ありがとう(?:ございま(?:す|した))?|お疲れ様です/giu;
const GREETING = /^(?:hi|hey|hello|hola|oye|היי|שלום) /i;

function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u0591-\u05bd]/g, '')
    .normalize('NFC')
    .toLowerCase();
  return [...wordSegmenter.segment(foldedText)]
    .filter(({ isWordLike }) => isWordLike)
    .map(({ segment }) => segment);
}

/** Equal for texts that differ only in case, accents, punctuation, articles and particles. */
export function listContentWords(text: string): string[] {
  const words = splitWords(text);
  // "Plan A" and "Plan" differ: a final "a" is a label, not an article.
  return words.filter(
    (word, index) => !STOP_WORDS.has(word) || (word === 'a' && index === words.length - 1),
  );
}

/** False for a greeting or a thank-you. */
export function isInformative(text: string): boolean {
  return listContentWords(text.replace(THANKS, '')).length >= MIN_INFORMATIVE_WORD_COUNT;
}

/** Whether `sentence` speaks to `name`: "Noa, …", "Hi Noa: …", "…, Noa?", "@Noa" or "Noaさん、…". */
export function isAddressedTo(sentence: string, name: string): boolean {
  const [firstName] = splitWords(name);
  if (firstName === undefined) return false;
  const vocatives = [
    /^¡?([^,:!、\n]{1,30}?)(?:[,:!、\n]| [-–—] )/u.exec(sentence)?.[1]?.replace(GREETING, ''),
    /^(\S+) (?:can|could|please|puedes|תוכלי?) /iu.exec(sentence)?.[1],
    /,([^,]{1,30})$/u.exec(sentence)?.[1],
    ...(sentence.match(/(?<!\S)@\S+/gu) ?? []),
  ];
  return vocatives.some((vocative) => splitWords(vocative ?? '')[0] === firstName);
}
