import { getDateInDays } from '../dates.js';
import type { AccountSeed } from '../seed-types.js';

export const NOA: AccountSeed = {
  email: 'noa@example.com',
  displayName: 'Noa',
  locale: 'he',
  contexts: ['בית', 'סטודיו', 'סידורים'],
  goals: [
    {
      title: 'תערוכה',
      note: 'שתים-עשרה עבודות על הקיר עד הפתיחה.',
      species: 'sunflower',
      ageDays: 30,
      idleDays: 1,
      completedTitles: [
        'לסגור תאריך עם הגלריה',
        'לבחור את העבודות',
        'לכתוב טקסט לתערוכה',
        'לצלם את ההדפסים',
      ],
      tasks: [
        {
          title: 'להזמין מסגרות',
          urgency: 'critical',
          dueInDays: 2,
          context: 'סידורים',
          details: 'עץ אלון, 50 על 70, זכוכית מט',
        },
        { title: 'לשלוח הזמנות לפתיחה', urgency: 'high', dueInDays: 9, context: 'סטודיו' },
      ],
    },
    {
      title: 'מעבר דירה',
      species: 'lemon',
      ageDays: 24,
      idleDays: 3,
      completedTitles: ['לחתום על החוזה', 'להשיג ארגזים'],
      tasks: [
        { title: 'לסגור עם המובילים', dueInDays: -2 },
        { title: 'לארוז את הספרים', context: 'בית' },
      ],
    },
    {
      title: 'גיטרה',
      species: 'tulip',
      ageDays: 21,
      idleDays: 10,
      completedTitles: ['להחליף מיתרים'],
      tasks: [{ title: 'ללמוד שיר חדש', urgency: 'low', context: 'בית' }],
    },
    {
      title: 'בריאות',
      species: 'pilea',
      ageDays: 15,
      idleDays: 2,
      completedTitles: ['להירשם לפילאטיס', 'לעשות בדיקות דם', 'לקנות נעלי הליכה'],
      tasks: [{ title: 'לקבוע תור לשיננית', dueInDays: 0 }],
    },
  ],
  tasksWithoutGoal: [{ title: 'לאסוף חבילה מהדואר', context: 'סידורים' }],
  inboxItems: [
    {
      text: 'לחדש דרכון !דחוף\nקודם תמונות, הטופס במגירה',
      ageHours: 4 * 24,
      tokens: [{ kind: 'urgency', match: '!דחוף', value: 'critical' }],
    },
    { text: 'לקנות 2 כבלי USB!', ageHours: 27 },
    {
      text: 'לתקן את הברז @בית',
      ageHours: 3,
      tokens: [{ kind: 'context', match: '@בית', value: 'בית' }],
    },
    {
      text: 'להתקשר לגלריה מחר\nלשאול על התאורה ועל שעת הפתיחה',
      ageHours: 0.1,
      tokens: [{ kind: 'date', match: 'מחר', value: getDateInDays(1) }],
    },
  ],
};
