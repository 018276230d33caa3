const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** Articles and particles, without diacritics. */
const STOP_WORDS = new Set('a an the our my el la los las un una את を の する'.split(' '));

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
export function getDuplicateKey(text: string): string {
  const words = splitWords(text).filter((word) => !STOP_WORDS.has(word));
  // "Plan A" and "Plan" differ: a final "a" is a label, not an article.
  const label = /\sa\W*$/i.test(text) ? 'a' : '';
  return words.join('') + label || text;
}

/** Whether `sentence` speaks to `name`: "Noa, …", "Hi Noa: …", "…, Noa?", "@Noa" or "Noaさん、…". */
export function isAddressedTo(sentence: string, name: string): boolean {
  const [firstName] = splitWords(name);
  if (firstName === undefined) return false;
  const vocatives = [
    /^([^,:、]{1,30})[,:、]/u.exec(sentence)?.[1]?.replace(/^(?:hi|hey|hola|היי) /i, ''),
    /^(\S+) (?:can|could|please|puedes|תוכלי?) /iu.exec(sentence)?.[1],
    /,([^,]{1,30})$/u.exec(sentence)?.[1],
    ...(sentence.match(/(?<!\S)@\S+/gu) ?? []),
  ];
  return vocatives.some((vocative) => splitWords(vocative ?? '')[0] === firstName);
}
