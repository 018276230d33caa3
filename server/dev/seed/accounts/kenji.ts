import { getDateInDays } from '../dates.js';
import type { AccountSeed } from '../seed-types.js';

export const KENJI: AccountSeed = {
  email: 'kenji@example.com',
  displayName: 'Kenji',
  locale: 'ja',
  contexts: ['会社', '自宅', '買い物'],
  goals: [
    {
      title: '来期予算',
      note: '月末の役員会までに固める。',
      species: 'pilea',
      ageDays: 29,
      idleDays: 3,
      completedTitles: [
        '今期の実績をまとめる',
        '各チームに見積もりを依頼する',
        '予算案のたたき台を作る',
      ],
      tasks: [
        { title: 'Review the budget', dueInDays: 3 },
        {
          title: '役員会の資料を作る',
          urgency: 'high',
          dueInDays: 6,
          context: '会社',
          details: '10枚以内。前年との比較を最初に入れる',
        },
      ],
    },
    {
      title: '富士登山',
      species: 'sunflower',
      ageDays: 22,
      idleDays: 8,
      completedTitles: ['ルートを決める'],
      tasks: [{ title: '山小屋を予約する' }, { title: '登山靴を買う', context: '買い物' }],
    },
    {
      title: 'ベランダ菜園',
      species: 'lemon',
      ageDays: 17,
      idleDays: 1,
      completedTitles: ['プランターを買う', '土を入れ替える', 'バジルの種をまく', '支柱を立てる'],
      tasks: [{ title: '肥料をやる', urgency: 'low', dueInDays: 0, context: '自宅' }],
    },
  ],
  tasksWithoutGoal: [{ title: 'クリーニングを受け取る', context: '買い物' }],
  inboxItems: [
    { text: '母の誕生日プレゼントを考える\n去年はストールだった', ageHours: 50 },
    {
      text: '電球を替える ＠自宅',
      ageHours: 4,
      tokens: [{ kind: 'context', match: '＠自宅', value: '自宅' }],
    },
    {
      text: '明日資料を送る',
      ageHours: 0.1,
      tokens: [{ kind: 'date', match: '明日', value: getDateInDays(1) }],
    },
  ],
};
