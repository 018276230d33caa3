import fc from 'fast-check';
import { createSignedInServices, launchStore } from '../../../test/launchStore';
import { createParsedItem } from '../../../test/inboxRecords';
import { createTestContext, createTestGoal, createTestTask } from '../../../test/records';
import { TEXT_LIMITS } from '../../domain/limits';
import type { InboxItem } from '../../domain/records';
import { countCodePoints } from '../../domain/text/countCodePoints';
import type { Decision } from '../mutations/clarifications';
import { selectRecords } from '../selectors/records';
import type { AppStore } from '../store';
import { clarifyItems, undoFiling } from './clarify';

const goal = createTestGoal({ title: 'Launch' });
const context = createTestContext({ name: 'Office' });
const task = createTestTask({ title: '?' });
const newGoal = createTestGoal({ title: '!' });

const RECOGNIZED_PARTS = [
  'by Friday',
  'mañana',
  'מחר',
  '明日',
  'March 15-18',
  '#Launch',
  '@Office',
  '!high',
];
const SEPARATORS = [
  ' ',
  ' ',
  ' ',
  ' ',
  ', ',
  ': ',
  ' - ',
  '\t',
  '\n',
  '\r\n',
  '\n\n',
  ' (',
  ') ',
  '、',
];

const partArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.stringMatching(/^[a-zñ]{2,9}$/) },
  fc.stringMatching(/^[א-ת]{2,7}$/),
  fc.stringMatching(/^[ぁ-ん会議資料]{1,60}$/),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 4 }),
  fc.constantFrom(...RECOGNIZED_PARTS),
  fc.stringMatching(/^[a-z]{1,40}$/).map((path) => `https://example.com/${path}`),
);

/** Half of the texts are a single line, so that titles overflow. */
const textArbitrary = fc
  .tuple(
    fc.array(fc.tuple(partArbitrary, fc.constantFrom(...SEPARATORS)), {
      minLength: 1,
      maxLength: 80,
      size: 'max',
    }),
    fc.boolean(),
  )
  .map(([parts, isSingleLine]) => {
    const text = parts.flat().join('');
    return isSingleLine ? text.replace(/[\r\n]/g, ' ') : text;
  })
  .filter((text) => /\p{L}/u.test(text) && countCodePoints(text) <= TEXT_LIMITS.inboxItemText);

const DECISIONS: Record<string, Decision> = {
  'a task in a goal': { outcome: 'task', goalId: goal.id },
  'a task in a new goal': { outcome: 'task', goalId: newGoal.id, newGoal },
  'a completed task': { outcome: 'completed', goalId: null },
  'a goal': { outcome: 'goal' },
  'a goal with a first action': { outcome: 'goal', firstAction: '.' },
  'a note': { outcome: 'comment', task },
};

/** Returns the words of `item` outside its chips. A link's words must be kept too. */
function listPlainWords({ text, tokens }: InboxItem): string[] {
  const plainText = tokens
    .filter(({ kind }) => kind !== 'link')
    .reduce(
      (rest, { start, end }) => rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end),
      text,
    );
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function readRecords(store: AppStore) {
  const state = store.getState();
  return {
    items: selectRecords(state, 'inboxItem'),
    clarifications: selectRecords(state, 'clarification'),
    goals: selectRecords(state, 'goal').map(({ title, note }) => ({ title, note })),
    tasks: selectRecords(state, 'task').map(({ title }) => ({ title })),
    comments: selectRecords(state, 'comment').map(({ body }) => ({ body })),
  };
}

test.each(Object.entries(DECISIONS))(
  'filing any text as %s keeps every word within the limits, and Undo restores the item',
  async (_name, decision) => {
    const property = fc.asyncProperty(textArbitrary, async (text) => {
      const item = createParsedItem(text, {
        referenceDate: '2027-03-10',
        goals: [goal],
        contexts: [context],
      });
      const store = await launchStore(
        await createSignedInServices({
          inboxItem: [item],
          goal: [goal],
          context: [context],
          task: [task],
        }),
      );
      const recordsBefore = readRecords(store);

      const filing = await store.dispatch(clarifyItems([item.id], decision));
      const { goals, tasks, comments } = readRecords(store);
      const resultText = [...goals, ...tasks, ...comments].flatMap(Object.values).join('\n');
      expect(listPlainWords(item).filter((word) => !resultText.includes(word))).toEqual([]);
      expect(goals.filter(({ title }) => countCodePoints(title) > 120)).toEqual([]);
      expect(tasks.filter(({ title }) => countCodePoints(title) > 200)).toEqual([]);

      expect(filing && (await store.dispatch(undoFiling(filing)))).toBe('undone');
      expect(readRecords(store)).toEqual(recordsBefore);
    });
    await fc.assert(property, { seed: 20270310, numRuns: 100 });
  },
  60_000,
);
