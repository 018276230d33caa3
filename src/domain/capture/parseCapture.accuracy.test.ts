import { parseDueDate } from '../../../test/captureOptions';
import sampleCases from '../../../test/cases/capture-dates.json';

test.each(sampleCases.cases)('$id: $text', ({ text, regionCode, expectedDueAt, expectedTitle }) => {
  expect(parseDueDate(text, regionCode)).toEqual([expectedDueAt, expectedTitle]);
});
