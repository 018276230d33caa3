const NON_ASCII = /[^ -~\r\n\t]/;
// Combining marks, except the dakuten and handakuten, which distinguish Japanese words.
const IGNORED_MARKS = /(?![\u3099\u309A])\p{Mn}/gu;
const BIDI_CONTROLS = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const KATAKANA = /[\u30A1-\u30F6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const APOSTROPHES = /[\u2018\u2019\u05F3]/g;
const QUOTATION_MARKS = /[\u201C\u201D\u05F4]/g;

/**
 * Returns the search form of `text`, which ignores case, accents, Hebrew points, character width,
 * kana type and the style of quotation marks. Offsets into the result do not apply to `text`.
 */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(BIDI_CONTROLS, '')
    .replace(KATAKANA, convertToHiragana)
    .replace(APOSTROPHES, "'")
    .replace(QUOTATION_MARKS, '"')
    .normalize('NFC');
}

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}
