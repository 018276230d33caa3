import { describe, expect, test } from 'vitest';
import { getActionTexts, summarizeThreads } from './support/built-in-summary.js';
import { buildThread } from './support/task-threads.js';

const CHECKBOX = { actionable: true, visibility: 'private' } as const;

describe.each([
  {
    locale: 'en',
    titles: ['Order the tiles', 'Review the budget', 'Book venue', 'Print the posters'],
    request: 'Catering came in lower. Can you look at row 14?',
    question: 'The hall is free. Which date works for you?',
    checkbox: 'Confirm the deposit',
    duplicate: 'order tiles!',
    expectedActions: [
      'Order the tiles',
      'Look at row 14',
      'Answer Lucía: Which date works for you?',
      'Book venue',
      'Confirm the deposit',
    ],
    expectedReason: 'Overdue since Mar 9 · Not ticked yet',
    expectedStatus: 'Noa says this is done · Accept or reject',
  },
  {
    locale: 'es',
    titles: [
      'Pedir los azulejos',
      'Revisar el presupuesto',
      'Reservar la sala',
      'Imprimir carteles',
    ],
    request: 'El catering salió más barato. ¿Puedes mirar la fila 14, por favor?',
    question: 'La sala está libre. ¿Qué fecha prefieres?',
    checkbox: 'Confirmar la señal',
    duplicate: 'pedir azulejos',
    expectedActions: [
      'Pedir los azulejos',
      'Mirar la fila 14',
      'Responder a Lucía: ¿Qué fecha prefieres?',
      'Reservar la sala',
      'Confirmar la señal',
    ],
    expectedReason: 'Venció el 9 mar · Aún sin marcar',
    expectedStatus: 'Noa dice que está hecha · Acéptalo o recházalo',
  },
  {
    locale: 'he',
    titles: ['להזמין את האריחים', 'לעבור על התקציב', 'להזמין אולם', 'להדפיס פוסטרים'],
    request: 'הקייטרינג יצא זול יותר. תוכלי בבקשה לבדוק את שורה 14?',
    question: 'האולם פנוי. איזה תאריך מתאים לך?',
    checkbox: 'לאשר את המקדמה',
    duplicate: 'להזמין את האריחים.',
    expectedActions: [
      'להזמין את האריחים',
      'לבדוק את שורה 14',
      'לענות לLucía: איזה תאריך מתאים לך?',
      'להזמין אולם',
      'לאשר את המקדמה',
    ],
    expectedReason: 'באיחור מאז 9 במרץ · עוד לא סומן',
    expectedStatus: 'לדברי \u2068Noa\u2069, המשימה הושלמה · נשאר לאשר או לדחות',
  },
  {
    locale: 'ja',
    titles: ['タイルを注文する', '予算を見直す', '会場を予約する', 'ポスターを印刷する'],
    request: 'ケータリングが安くなりました。14行目を確認してもらえますか？よろしくお願いします。',
    question: 'ホールは空いています。どの日がいいですか。',
    checkbox: '手付金を確認',
    duplicate: 'タイルの注文',
    expectedActions: [
      'タイルを注文する',
      '14行目を確認する',
      'Lucíaさんに返信：どの日がいいですか。',
      '会場を予約する',
      '手付金を確認',
    ],
    expectedReason: '期限切れ（3月9日） · 未チェック',
    expectedStatus: 'Noaさんが完了を提案しました · 承認するか差し戻してください',
  },
] as const)(
  'a selection in $locale',
  ({ locale, titles: [tiles, budget, venue, posters], ...texts }) => {
    const delegatedThread = buildThread(posters, {
      delegateId: 'Noa',
      status: 'suggested',
      urgency: 'critical',
      dueAt: '2027-03-01',
    });
    const threads = [
      delegatedThread,
      buildThread(budget, { creatorId: 'Kenji', delegateId: 'Maya' }, [['Kenji', texts.request]]),
      buildThread(venue, { dueAt: '2027-03-11' }, [
        ['Maya', texts.checkbox, CHECKBOX],
        ['Lucía', texts.question],
      ]),
      buildThread(tiles, { dueAt: '2027-03-09' }, [['Maya', texts.duplicate, CHECKBOX]]),
    ];

    test('gives the expected five actions', async () => {
      expect(new Set(await getActionTexts(threads, locale))).toEqual(
        new Set(texts.expectedActions),
      );
    });

    test('ranks the overdue task first, merged with its duplicate', async () => {
      expect((await summarizeThreads(threads, locale)).nextActions[0]).toEqual({
        text: tiles,
        reason: texts.expectedReason,
        sourceIds: [tiles, threads[3]?.allComments[0]?.id],
      });
    });

    test('lists the delegated task apart, however urgent it is', async () => {
      const { nextActions, delegated } = await summarizeThreads(threads, locale);
      expect(nextActions.flatMap(({ sourceIds }) => sourceIds)).not.toContain(posters);
      expect(delegated).toMatchObject([{ taskId: posters, text: texts.expectedStatus }]);
    });

    test('gives every action a reason and a source in the selection', async () => {
      const ids = threads.flatMap(({ task, allComments }) =>
        [task, ...allComments].map(({ id }) => id),
      );
      for (const { reason, sourceIds } of (await summarizeThreads(threads, locale)).nextActions) {
        expect(reason).not.toBe('');
        expect(ids).toContain(sourceIds[0]);
      }
    });
  },
);

test('a reader gets only what is addressed to them', async () => {
  const thread = buildThread('Plan', { creatorId: 'Kenji' }, [
    ['Kenji', 'Can you book a room?'],
    ['Kenji', 'Maya, can you send the logo?'],
  ]);
  expect(await getActionTexts([thread])).toEqual(['Send the logo']);
});

test('what waits for the user on a delegated task stays under Delegated', async () => {
  const thread = buildThread('Posters', { delegateId: 'Noa', nextUpdateAt: '2027-03-09' }, [
    ['Noa', 'Matte or glossy?'],
  ]);
  expect(await summarizeThreads([thread])).toMatchObject({
    nextActions: [],
    delegated: [{ text: 'Update is late\nAnswer Noa: Matte or glossy?' }],
  });
});

test('finished work gives no action', async () => {
  const thread = buildThread('Plan', { status: 'done', dueAt: '2027-03-01' }, [['Kenji', 'When?']]);
  expect(await getActionTexts([thread])).toEqual([]);
});

test('texts that differ in a number or a label are not merged', async () => {
  const titles = ['Check row 14', 'Check row 15', 'Check plan A', 'Check plan'];
  expect(await getActionTexts(titles.map((title) => buildThread(title)))).toEqual(titles);
});

test.each(['Any update?', 'Can you sign it?'])('"%s" on two tasks is not merged', async (body) => {
  const threads = ['Lease', 'Insurance'].map((title) => ({
    ...buildThread(title, {}, [['Kenji', body]]),
    isTaskSelected: false,
  }));
  expect(await getActionTexts(threads)).toHaveLength(2);
});

test('one conversation does not displace another task’s urgent work', async () => {
  const bodies = ['book a taxi', 'call the hall', 'pay the band', 'order a cake', 'print the map'];
  const party = buildThread(
    'Party',
    {},
    bodies.map((body) => ['Kenji', `Please ${body}`]),
  );
  expect(
    await getActionTexts([party, buildThread('Send the forms', { urgency: 'high' })]),
  ).toContain('Send the forms');
});

test('a reader is not told to decide on a suggestion', async () => {
  const thread = buildThread('Posters', {
    creatorId: 'Kenji',
    delegateId: 'Noa',
    status: 'suggested',
  });
  expect((await summarizeThreads([thread])).delegated[0]?.text).toBe('Noa says this is done');
});

test('a task cites a teammate’s latest comment as a reason', async () => {
  const thread = buildThread('Book venue', {}, [['Lucía', 'The hall is free on the 27th.']]);
  expect((await summarizeThreads([buildThread('Dentist'), thread])).nextActions[0]).toEqual({
    text: 'Book venue',
    reason: 'Lucía: “The hall is free on the 27th.”',
    sourceIds: ['Book venue', thread.allComments[0]?.id],
  });
});

test('a task with no reason of its own is represented by its open request', async () => {
  const thread = buildThread('Wedding', {}, [['Kenji', 'We need to pay the band']]);
  expect(await getActionTexts([thread])).toEqual(['Pay the band']);
});

test.each(['Thanks so much!', 'Muchas gracias, Maya', 'ありがとうございます！'])(
  '"%s" is not cited as a reason',
  async (body) => {
    const { nextActions } = await summarizeThreads([buildThread('Grant', {}, [['Lucía', body]])]);
    expect(nextActions[0]?.reason).toBe('Still open');
  },
);
