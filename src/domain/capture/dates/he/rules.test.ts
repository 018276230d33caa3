import { parseDueDate } from '../../../../../test/captureOptions';

test.each([
  ['מחר לקנות חלב', '2027-03-11', 'לקנות חלב'],
  ['לטייל עם הכלב הערב', '2027-03-10', 'לטייל עם הכלב'],
  ['מצגת עד מחרתיים', '2027-03-12', 'מצגת'],
  ['לקנות נרות מָחָר', '2027-03-11', 'לקנות נרות'],
])('resolves relative days: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'IL')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['ספר ביום שישי ב-12', '2027-03-12', 'ספר ב-12'],
  ['סבתא בשבת', '2027-03-13', 'סבתא'],
  ['רופא יום ג׳ 16:30', '2027-03-16', 'רופא 16:30'],
  ['אימון ביום ד', '2027-03-17', 'אימון'],
  ['פגישה עם שני בשני בבוקר', '2027-03-15', 'פגישה עם שני בבוקר'],
  ['ישיבת ועד ביום ראשון הבא', '2027-03-14', 'ישיבת ועד'],
  ['לשלם בשבוע הבא ביום שלישי', '2027-03-16', 'לשלם'],
])('resolves weekdays: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'IL')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['לקבוע תור שבוע הבא', '2027-03-14', 'לקבוע תור'],
  ['לסגור מלון עד סוף השבוע', '2027-03-11', 'לסגור מלון'],
  ['מחסן בסופ״ש', '2027-03-12', 'מחסן'],
  ['צימר בסוף השבוע הבא', '2027-03-19', 'צימר'],
])('resolves weeks that start on Sunday: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'IL')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['ספרים בעוד יומיים', '2027-03-12', 'ספרים'],
  ['חיסון בעוד שלושה חודשים', '2027-06-10', 'חיסון'],
  ['לשלם בעוד חצי שנה', '2027-09-10', 'לשלם'],
  ['לענות תוך 3 ימי עסקים', '2027-03-15', 'לענות'],
])('resolves durations: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'IL')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['עבודה עד עשרים ושלושה במרץ', '2027-03-23', 'עבודה'],
  ['לשלם ב15 באפריל', '2027-04-15', 'לשלם'],
  ['דוח עד ה-15', '2027-03-15', 'דוח'],
  ['שכר דירה ב-1 לחודש', '2027-04-01', 'שכר דירה'],
  ['טסט ב-22.4', '2027-04-22', 'טסט'],
])('resolves calendar dates: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'IL')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['מפגש ביום שני הראשון של אפריל', '2027-04-05', 'מפגש'],
  ['הצעה עד סוף החודש', '2027-03-31', 'הצעה'],
  ['לשלם בתחילת החודש הבא', '2027-04-01', 'לשלם'],
])('resolves parts of months: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'IL')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  'להירשם לתואר שני',
  'להתקשר לשני',
  'לקנות שני כרטיסים',
  "ספרים לכיתה ב'",
  'מתנה ליוני',
  'למצוא מקום לשבת',
])('gives no date for ordinals and names: %s', (text) => {
  expect(parseDueDate(text, 'IL')).toEqual([null, text]);
});

test.each(['לקנות מחרוזת', 'לעבוד במרץ', 'לתכנן את היום'])(
  'gives no date for words that contain a date: %s',
  (text) => {
    expect(parseDueDate(text, 'IL')).toEqual([null, text]);
  },
);

test.each(['העיתון של היום', 'לבדוק ביום ראשון שעבר', 'החבילה שהזמנתי ביום שני'])(
  'gives no date for possessives and the past: %s',
  (text) => {
    expect(parseDueDate(text, 'IL')).toEqual([null, text]);
  },
);

test.each(['פילאטיס כל יום שני', 'חוג בימי שלישי'])('gives no date for repetitions: %s', (text) => {
  expect(parseDueDate(text, 'IL')).toEqual([null, text]);
});

test.each([
  'דירה 3.5 חדרים',
  'לעדכן לגרסה 4.2',
  'פגישה ב-10.30',
  'להתקשר ב-5',
  'לבקש עוד יום חופש',
])('gives no date for numbers: %s', (text) => {
  expect(parseDueDate(text, 'IL')).toEqual([null, text]);
});

test.each(['הזמנתי ביום שני ולא הגיע', 'החבילה נשלחה ב-3/3', 'מה קרה ביום חמישי'])(
  'gives no date for a completed action: %s',
  (text) => {
    expect(parseDueDate(text, 'IL')).toEqual([null, text]);
  },
);

test.each(['תפריט השבוע', 'חדשות הערב', 'דירה בראשון'])(
  'gives no date for a construct or a place: %s',
  (text) => {
    expect(parseDueDate(text, 'IL')).toEqual([null, text]);
  },
);

test.each([
  ['קבעתי ביום שני', '2027-03-15'],
  ['לחדש דרכון החודש', '2027-03-31'],
])('resolves a date that resembles a rejected one: %s', (text, expectedDueAt) => {
  expect(parseDueDate(text, 'IL')[0]).toBe(expectedDueAt);
});
