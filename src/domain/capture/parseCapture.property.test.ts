import fc from 'fast-check';
import { CAPTURE_OPTIONS } from '../../../test/captureOptions';
import dateCases from '../../../test/cases/capture-dates.json';
import { parseCapture } from './parseCapture';
import { readCapture } from './readCapture';
import { reparseCapture } from './reparseCapture';
import { isBlank } from './textRanges';

const PARAMETERS = { seed: 20270310, numRuns: 1000 };

const fragmentArbitrary = fc.oneof(
  fc.constantFrom(...dateCases.cases.flatMap(({ text }) => [text, ...text.split(' ')])),
  fc.constantFrom(
    '#Launch',
    '#Launch party',
    '＃仕事',
    '@Home',
    'ב@משרד',
    '!high',
    'https://example.com/a',
  ),
  fc.string({ unit: 'grapheme', maxLength: 4 }),
);
const separatorArbitrary = fc.constantFrom(' ', ' ', ' ', '', ', ', ': ', ' (', ') ', '\n', '-');
const textArbitrary = fc
  .array(fc.tuple(fragmentArbitrary, separatorArbitrary), { minLength: 1, maxLength: 8 })
  .map((pairs) => pairs.flat().join(''));

function listWords(text: string): string[] {
  return text.match(/[\p{L}\p{N}\p{S}]+/gu)?.filter((word) => !word.includes('|')) ?? [];
}

test('every word is in the title or the details, in order, or was accepted as a chip', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { title, details, tokens } = parseCapture(text, CAPTURE_OPTIONS);
      const textWithoutChips = tokens.reduceRight(
        (remainingText, { start, end }) =>
          `${remainingText.slice(0, start)} ${remainingText.slice(end)}`,
        text,
      );
      let remainingResult = `${title}\n${details}`;
      for (const word of listWords(textWithoutChips)) {
        expect(remainingResult).toContain(word);
        remainingResult = remainingResult.slice(remainingResult.indexOf(word) + word.length);
      }
    }),
    PARAMETERS,
  );
});

test('the title is blank only if the text is', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(isBlank(parseCapture(text, CAPTURE_OPTIONS).title)).toBe(isBlank(text));
    }),
    PARAMETERS,
  );
});

test('stored tokens give the same capture as parsing did', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const capture = parseCapture(text, CAPTURE_OPTIONS);
      expect(readCapture(text, capture.tokens)).toEqual(capture);
    }),
    PARAMETERS,
  );
});

test('reparsing an unchanged text on another day and in another region changes nothing', () => {
  const laterOptions = { ...CAPTURE_OPTIONS, referenceDate: '2027-07-01', regionCode: 'IL' };
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const capture = parseCapture(text, CAPTURE_OPTIONS);
      expect(reparseCapture(text, capture.tokens, text, laterOptions)).toEqual(capture);
    }),
    PARAMETERS,
  );
});
