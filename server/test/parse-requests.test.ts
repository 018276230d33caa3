import { expect, test } from 'vitest';
import { parseCommitments, parseRequests } from '../src/reports/built-in/parse-requests.js';

test.each([
  ['Could you send me the floor plan?', 'Send Kenji the floor plan'],
  ['Can you review my draft, thanks!', 'Review Kenji’s draft'],
  ['Maya, call the printer before noon', 'Call the printer before noon'],
  ['It would be great if you could pay the band', 'Pay the band'],
  ['Let me know which date works', 'Let Kenji know which date works'],
  ['Could you please:\n- book a taxi\n- print the map', 'Book a taxi; print the map'],
  ['¿Podrías enviarme la factura?', 'Enviar la factura'],
  ['Maya, revisa el contrato antes del viernes', 'Revisa el contrato antes del viernes'],
  ['Por favor, confirma que me llega la factura', 'Confirma que me llega la factura'],
  ['מאיה, תשלחי לי את החשבונית', 'תשלחי את החשבונית'],
  ['אפשר לקבוע פגישה עם הספק?', 'לקבוע פגישה עם הספק'],
  ['見積書をご確認ください。', '見積書を確認'],
  ['鍵を返しておいてくれる？', '鍵を返す'],
  ['契約書のご確認のほどよろしくお願いいたします。', '契約書の確認'],
  ['マヤさん、人数を教えてもらえますか？', '人数を教える'],
])('%j is the instruction %j', (body, expectedText) => {
  expect(parseRequests(body, 'Kenji')).toMatchObject([{ kind: 'request', text: expectedText }]);
});

test.each([
  ['The lease is in the drive. Thanks! Can you sign it?', 'The lease is in the drive'],
  ['Ya subí el contrato nuevo. ¿Puedes firmarlo?', 'Ya subí el contrato nuevo'],
  ['החוזה החדש בדרייב. תוכלי לחתום עליו?', 'החוזה החדש בדרייב'],
  ['見積書を添付しました。ご確認ください。', '見積書を添付しました'],
  ['Catering came in lower. Can you look at row 14?', undefined],
])('%j has the antecedent %j', (body, expectedAntecedent) => {
  expect(parseRequests(body, 'Kenji').map(({ antecedent }) => antecedent)).toEqual([
    expectedAntecedent,
  ]);
});

test.each([
  'How would you do this?',
  'the bus company wants numbers, do you have them',
  'When can you send the plan?',
  'מתי תוכלי לשלוח את התוכנית?',
])('%j is a question, not an instruction', (body) => {
  expect(parseRequests(body, 'Kenji')).toMatchObject([{ kind: 'question', text: body }]);
});

test.each([
  'See https://example.com/plan?page=2',
  'How are you?',
  'Yes please!',
  'Please note that the hall is closed.',
  'Let me know if you need anything.',
  'Call with the printer went well.',
  '> Can you call them?',
  '¿Qué tal?',
  'Puedes usar mi coche.',
  'מה נשמע?',
  'את יכולה לקחת את הרכב שלי.',
  'よろしくお願いします。',
  '明日はよろしくお願いします。',
])('%j asks for nothing', (body) => {
  expect(parseRequests(body, 'Kenji')).toEqual([]);
});

test.each([
  ['Thank you! I’ll check the colours.', ['Check the colours']],
  ['Gracias, voy a llamar al fontanero.', ['Llamar al fontanero']],
  ['אני צריכה להתקשר לספק', ['להתקשר לספק']],
  ['明日、会場に連絡します。', ['明日、会場に連絡します']],
  ['I’ll be late.', []],
  ['I’ll do it.', []],
])('%j commits its author to %j', (body, expectedActions) => {
  expect(parseCommitments(body)).toEqual(expectedActions);
});
