import { buildGoalIndex, proposeGoal, type IndexedTask } from './proposeGoal';

const GOALS = [
  { id: 'kitchen', title: 'Kitchen remodel' },
  { id: 'japan', title: 'Japan trip' },
];

function proposeFromTasks(tasks: IndexedTask[], text: string) {
  return proposeGoal(buildGoalIndex(GOALS, tasks), text);
}

function createTasks(taskCount: number, title: string, goalId: string | null): IndexedTask[] {
  return Array.from({ length: taskCount }, () => ({ title, goalId }));
}

describe('proposeGoal with no history', () => {
  test.each([
    ['Kitchen remodel', 'paint the KITCHEN'],
    ["Mom's care", 'groceries for mom'],
    ['Taxes', 'find tax forms'],
    ['Read more', 'read more on the train'],
    ['Comunión de Lucía', 'flores comunion'],
    ['שיפוץ הדירה', 'הלוואה לשיפוץ'],
    ['沖縄旅行', '沖縄のホテル'],
    ['引っ越し', '引っ越しの見積もり'],
  ])('proposes the goal titled "%s" for "%s"', (title, text) => {
    expect(proposeGoal(buildGoalIndex([{ id: 'expected', title }], []), text)).toBe('expected');
  });

  test.each([
    ["Mom's care", 'wash the car'],
    ['Art', 'start the party'],
    ['家', '家賃を払う'],
    ['Get finances in order', 'order pizza'],
    ['🌱', 'buy milk'],
    ['🌱', ''],
  ])('does not propose the goal titled "%s" for "%s"', (title, text) => {
    expect(proposeGoal(buildGoalIndex([{ id: 'unrelated', title }], []), text)).toBeNull();
  });

  test('returns null when there are no goals', () => {
    expect(proposeGoal(buildGoalIndex([], []), 'paint the kitchen')).toBeNull();
  });

  test('returns null when the text names two goals', () => {
    expect(proposeFromTasks([], 'kitchen remodel or Japan trip?')).toBeNull();
  });

  test('prefers the longer of two nested titles', () => {
    const goalIndex = buildGoalIndex([...GOALS, { id: 'country', title: 'Japan' }], []);
    expect(proposeGoal(goalIndex, 'Japan trip budget')).toBe('japan');
  });
});

describe('proposeGoal with a history', () => {
  test.each([
    ['an English plural', 'tile samples', 'tiles are late'],
    ['a Spanish plural without its accent', 'colchón', 'medir colchones'],
    ['a Hebrew prefix', 'מוטי הקבלן', 'מקדמה למוטי'],
    ['a Hebrew plural of a word with a final letter', 'ארון', 'לרוקן ארונות'],
    ['Hebrew points', 'רִצּוּף', 'הרצוף מגיע'],
    ['part of a kanji compound', '内装の見積もり', '内装工事'],
    ['half-width katakana', 'カーテン採寸', 'ｶｰﾃﾝを買う'],
    ['a Latin word inside Japanese text', 'IKEAで棚を見る', 'ｉｋｅａに行く'],
  ])('matches %s', (_description, title, text) => {
    expect(proposeFromTasks([{ title, goalId: 'kitchen' }], text)).toBe('kitchen');
  });

  test.each([
    ['call Dave', 'call the dentist'],
    ['llamar a Paco', 'llamar al dentista'],
    ['להתקשר למוטי', 'להתקשר לסבתא'],
    ['工事の予約', '歯医者の予約'],
    ['20 tiles', '20 stamps'],
    ['https://www.ikea.com', 'https://www.example.com'],
  ])('ignores the stop word or number that "%s" shares with "%s"', (title, text) => {
    expect(proposeFromTasks([{ title, goalId: 'kitchen' }], text)).toBeNull();
  });

  test('returns null for a term seen once in a long title', () => {
    expect(
      proposeFromTasks(createTasks(1, 'measure wall behind fridge', 'kitchen'), 'wall clock'),
    ).toBeNull();
  });

  test('proposes for a term seen twice in long titles', () => {
    expect(
      proposeFromTasks(createTasks(2, 'measure wall behind fridge', 'kitchen'), 'wall clock'),
    ).toBe('kitchen');
  });

  test.each(['japan', null])(
    'returns null for a term that is as frequent under goalId %s',
    (goalId) => {
      const tasks = [
        ...createTasks(3, 'insurance', 'kitchen'),
        ...createTasks(3, 'insurance', goalId),
      ];
      expect(proposeFromTasks(tasks, 'insurance')).toBeNull();
    },
  );

  test('returns null for a term seen only in tasks without a goal', () => {
    expect(proposeFromTasks(createTasks(3, 'milk', null), 'milk')).toBeNull();
  });

  test("ranks a goal's whole title above a frequent term of another goal", () => {
    expect(
      proposeFromTasks(createTasks(20, 'Dave', 'kitchen'), 'tell Dave about the Japan trip'),
    ).toBe('japan');
  });
});

describe('buildGoalIndex', () => {
  test('omits tasks of a goal that is not a candidate', () => {
    expect(proposeFromTasks(createTasks(3, 'tiles', 'archived'), 'tiles')).toBeNull();
  });

  test.each([
    [49, 'kitchen'],
    [50, null],
  ])(
    'indexes the newest 50 tasks of a goal: after %i newer tasks the proposal is %s',
    (taskCount, expected) => {
      const tasks = [
        { title: 'tiles', goalId: 'kitchen' },
        ...createTasks(taskCount, 'cabinets', 'kitchen'),
      ];
      expect(proposeFromTasks(tasks, 'tiles')).toBe(expected);
    },
  );

  test('keeps an old task of one goal after many newer tasks of another', () => {
    const tasks = [{ title: 'yen', goalId: 'japan' }, ...createTasks(2000, 'cabinets', 'kitchen')];
    expect(proposeFromTasks(tasks, 'yen')).toBe('japan');
  });
});
