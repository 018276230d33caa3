import { parseDueDate } from '../../../test/captureOptions';
import heldOutSet from '../../../test/cases/capture-dates-held-out.json';
import tuningSet from '../../../test/cases/capture-dates-tuning.json';
import validationSet from '../../../test/cases/capture-dates-validation.json';
import sampleSet from '../../../test/cases/capture-dates.json';
import { LANGUAGES } from '../languages';

type DateCase = (typeof heldOutSet.cases)[number];

function measureAccuracy(cases: DateCase[]): number {
  const correctCases = cases.filter(
    ({ text, regionCode, expectedDueAt }) => parseDueDate(text, regionCode)[0] === expectedDueAt,
  );
  return correctCases.length / cases.length;
}

test.each(sampleSet.cases)('$id: $text', ({ text, regionCode, expectedDueAt, expectedTitle }) => {
  expect(parseDueDate(text, regionCode)).toEqual([expectedDueAt, expectedTitle]);
});

test('no phrase throws while it is being typed', () => {
  const prefixes = tuningSet.cases.flatMap(({ text }) =>
    Array.from(text, (_character, index) => text.slice(0, index)),
  );
  expect(() => prefixes.forEach((prefix) => parseDueDate(prefix, 'US'))).not.toThrow();
});

describe.each([
  ['tuning', tuningSet.cases],
  ['validation', validationSet.cases],
  ['held-out', heldOutSet.cases],
])('the %s set', (_name, cases) => {
  test('has the expected date in at least 92% of phrases', () => {
    expect(measureAccuracy(cases)).toBeGreaterThanOrEqual(0.92);
  });

  test.each(LANGUAGES)('has the expected date in at least 85%% of %s phrases', (language) => {
    const languageCases = cases.filter(({ locale }) => locale === language);
    expect(measureAccuracy(languageCases)).toBeGreaterThanOrEqual(0.85);
  });

  test('has a false date in under 5% of traps', () => {
    const traps = cases.filter(({ expectedDueAt }) => expectedDueAt === null);
    expect(1 - measureAccuracy(traps)).toBeLessThan(0.05);
  });
});
