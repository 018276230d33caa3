import { expect, test } from 'vitest';
import { getCommentActionTexts } from './support/built-in-summary.js';
import type { CommentInput } from './support/task-threads.js';

test.each<[string, CommentInput[], string[]]>([
  [
    'the user has replied',
    [
      ['Kenji', 'Which date?'],
      ['Maya', 'The 27th'],
    ],
    [],
  ],
  [
    'a teammate has answered',
    [
      ['Kenji', 'Which date?'],
      ['Lucía', 'The 27th'],
    ],
    [],
  ],
  [
    'its author has withdrawn it',
    [
      ['Kenji', 'Can you send the plan?'],
      ['Kenji', 'Never mind'],
    ],
    [],
  ],
  ['it is for a teammate', [['Kenji', 'Lucia, could you ask the hall?']], []],
  ['it is the user’s own', [['Maya', 'Which date?']], []],
  ['it is ticked', [['Kenji', 'Please call the hall', { actionable: true, checked: true }]], []],
  [
    'the reply was private',
    [
      ['Kenji', 'Please call the hall'],
      ['Maya', 'Later', { visibility: 'private' }],
    ],
    ['Call the hall'],
  ],
  [
    'it only mentions a teammate',
    [['Kenji', 'Can you send Lucía the plan?']],
    ['Send Lucía the plan'],
  ],
])('a comment’s actions when %s', async (_name, comments, expectedTexts) => {
  expect(await getCommentActionTexts(comments)).toEqual(expectedTexts);
});

test.each<[string, CommentInput[], string[]]>([
  [
    'en',
    [
      ['Kenji', 'Can you send the plan?'],
      ['Maya', 'Sure, I’ll send the plan tonight'],
    ],
    ['Send the plan'],
  ],
  [
    'es',
    [
      ['Kenji', '¿Me puedes mandar el plano?'],
      ['Maya', 'Claro, mañana te lo mando'],
    ],
    ['Mandar el plano'],
  ],
  [
    'he',
    [
      ['Kenji', 'תוכלי לשלוח לי את התוכנית?'],
      ['Maya', 'בטח, אשלח הערב'],
    ],
    ['לשלוח את התוכנית'],
  ],
  [
    'ja',
    [
      ['Kenji', '図面を送ってください。'],
      ['Maya', '承知しました。'],
    ],
    ['図面を送る'],
  ],
])('a request stays open after a promise in %s', async (_language, comments, expectedTexts) => {
  expect(await getCommentActionTexts(comments)).toEqual(expectedTexts);
});

test.each<[string, CommentInput[], string[]]>([
  [
    'a postponed answer',
    [
      ['Kenji', 'Which date?'],
      ['Maya', 'Let me check'],
    ],
    ['Answer Kenji: Which date?'],
  ],
  [
    '"Sure" as an answer',
    [
      ['Kenji', 'Is Friday fine?'],
      ['Maya', 'Sure'],
    ],
    [],
  ],
  [
    'a kept promise',
    [
      ['Kenji', 'Please send the plan'],
      ['Maya', 'Will do'],
      ['Maya', 'Sent'],
    ],
    [],
  ],
  [
    'an old promise',
    [
      ['Kenji', 'Please send the plan'],
      ['Maya', 'Will do', { createdAt: '2027-02-01T09:00:00.000Z' }],
    ],
    [],
  ],
  [
    'a new promise after a delivery',
    [
      ['Kenji', 'Please send the plan'],
      ['Maya', 'Sent. I’ll print the map tomorrow.'],
    ],
    ['Print the map tomorrow'],
  ],
  [
    'a superseded promise',
    [
      ['Maya', 'I’ll check the colours'],
      ['Maya', 'They are fine'],
    ],
    [],
  ],
  [
    'two questions in one comment',
    [['Kenji', 'Which date? How many guests?']],
    ['Answer Kenji: Which date? How many guests?'],
  ],
  [
    'an indirect request',
    [['Kenji', 'Still waiting for your signature.']],
    ['Answer Kenji: Still waiting for your signature.'],
  ],
  ['a greeting to a teammate', [['Kenji', 'Hi Lucía! Can you call the hall?']], []],
  [
    'a repeated request',
    [
      ['Kenji', 'Can you send the plan?'],
      ['Kenji', 'Please send the plan by Friday'],
    ],
    ['Send the plan by Friday'],
  ],
  [
    'an urgent request',
    [
      ['Kenji', 'Please book a taxi'],
      ['Kenji', 'Please pay the hall ASAP'],
    ],
    ['Pay the hall ASAP', 'Book a taxi'],
  ],
])('the actions of a conversation with %s', async (_name, comments, expectedTexts) => {
  expect(await getCommentActionTexts(comments)).toEqual(expectedTexts);
});

test.each(['Sure, sent', 'Vale, ya está', 'בטח, שלחתי', '承知しました。送りました。'])(
  'the reply "%s" fulfils a request',
  async (reply) => {
    expect(
      await getCommentActionTexts([
        ['Kenji', 'Please send the plan'],
        ['Maya', reply],
      ]),
    ).toEqual([]);
  },
);

test('a teammate’s own request does not answer a question', async () => {
  expect(
    await getCommentActionTexts([
      ['Kenji', 'Which date?'],
      ['Lucía', 'Please pay the hall'],
    ]),
  ).toEqual(['Pay the hall', 'Answer Kenji: Which date?']);
});

test('a request that refers to a statement quotes it', async () => {
  expect(
    await getCommentActionTexts([['Kenji', 'The lease has arrived. Can you sign it?']]),
  ).toEqual(['Sign it (“The lease has arrived”)']);
});
