import { parseDueDate } from '../../../../../test/captureOptions';

test.each([
  ['明日資料を送る', '2027-03-11', '資料を送る'],
  ['明日、資料を送る', '2027-03-11', '資料を送る'],
  ['本日中に返信', '2027-03-10', '返信'],
  ['明後日の朝 受け取り', '2027-03-12', '朝 受け取り'],
  ['明日中村さんに電話', '2027-03-11', '中村さんに電話'],
  ['明日用意する', '2027-03-11', '用意する'],
  ['今日はんこ買う', '2027-03-10', 'はんこ買う'],
])('resolves relative days: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'JP')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['金曜までに見積もり', '2027-03-12', '見積もり'],
  ['再来週の水曜 面接', '2027-03-24', '面接'],
  ['次の土曜日に美容院', '2027-03-13', '美容院'],
  ['締切は金曜 レポート', '2027-03-12', 'レポート'],
])('resolves weekdays: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'JP')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['来週内科に行く', '2027-03-15', '内科に行く'],
  ['今週中に掃除', '2027-03-12', '掃除'],
  ['週明けに連絡', '2027-03-15', '連絡'],
  ['今週末 衣替え', '2027-03-13', '衣替え'],
])('resolves weeks and weekends: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'JP')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['２週間後に再診', '2027-03-24', '再診'],
  ['十日後に確認', '2027-03-20', '確認'],
  ['1ヶ月後に解約', '2027-04-10', '解約'],
  ['3営業日以内に返信', '2027-03-15', '返信'],
])('resolves durations: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'JP')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['四月二十三日 同窓会', '2027-04-23', '同窓会'],
  ['3月20日（土） 引っ越し', '2027-03-20', '引っ越し'],
  ['4/2(金) 歓迎会', '2027-04-02', '歓迎会'],
  ['令和9年6月1日 更新', '2027-06-01', '更新'],
  ['25日までに振込', '2027-03-25', '振込'],
  ['来月5日 保険', '2027-04-05', '保険'],
  ['4/5 本返す', '2027-04-05', '本返す'],
])('resolves calendar dates: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'JP')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['来月の第一金曜日に定例会', '2027-04-02', '定例会'],
  ['来月末までに免許更新', '2027-04-30', '免許更新'],
  ['5月中旬 旅行', '2027-05-15', '旅行'],
  ['年内に更新', '2027-12-31', '更新'],
])('resolves parts of months and years: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'JP')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  '日曜大工の道具',
  '明日香さんに連絡',
  '年末調整の書類',
  '説明日程を調整',
  'きょうだいの写真',
  '「明日」を読む',
])('gives no date for words that contain a date: %s', (text) => {
  expect(parseDueDate(text, 'JP')).toEqual([null, text]);
});

test.each(['1日3回 薬を飲む', '3日間の研修', '30日チャレンジ', '一日券を買う'])(
  'gives no date for counts of days: %s',
  (text) => {
    expect(parseDueDate(text, 'JP')).toEqual([null, text]);
  },
);

test.each(['明日の会議の資料', '先週の金曜 議事録', '金曜に届いた荷物を開ける', '5日前のメール'])(
  'gives no date for possessives and the past: %s',
  (text) => {
    expect(parseDueDate(text, 'JP')).toEqual([null, text]);
  },
);

test.each(['毎週金曜までに週報', '毎月25日 積立', '第2水曜は資源ゴミ', '月曜か火曜に電話'])(
  'gives no date for repetitions and alternatives: %s',
  (text) => {
    expect(parseDueDate(text, 'JP')).toEqual([null, text]);
  },
);

test.each([
  '土曜保育の申込書',
  '日曜始まりカレンダー',
  '今日的な課題',
  'あすけんを入れる',
  '一日中寝る',
  '四月一日さんに連絡',
])('gives no date for a compound or a name: %s', (text) => {
  expect(parseDueDate(text, 'JP')).toEqual([null, text]);
});

test.each([
  ['金曜午後の便で送る', '2027-03-12'],
  ['あすまでに返す', '2027-03-11'],
  ['明日さんぽ', '2027-03-11'],
])('resolves a date that resembles a rejected one: %s', (text, expectedDueAt) => {
  expect(parseDueDate(text, 'JP')[0]).toBe(expectedDueAt);
});
