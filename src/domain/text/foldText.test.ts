import { foldText } from './foldText';

test.each([
  ['case', 'Book VENUE', 'book venue'],
  ['accents', 'Reunión con Lucía', 'reunion con lucia'],
  ['Hebrew points', 'שָׁלוֹם', 'שלום'],
  ['full-width forms', 'ＵＳＢ　１２', 'usb 12'],
  ['kana type', 'カイギ', 'かいぎ'],
  ['half-width katakana', 'ﾊﾟｽﾎﾟｰﾄ', 'ぱすぽーと'],
  ['typographic apostrophes', 'Noa’s', "noa's"],
  ['bidi controls', '\u200Fשלום', 'שלום'],
])('foldText ignores %s', (_name, text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

test('foldText keeps dakuten, so that かき does not match かぎ', () => {
  expect(foldText('かぎ')).not.toContain(foldText('かき'));
});
