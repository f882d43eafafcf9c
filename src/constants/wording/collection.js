export const wardrobe = {
  slotsLabel: 'きせかえの種類',
  slots: { color: 'いろ', scarf: 'マフラー', glasses: 'めがね' },
  standings: {
    worn: 'つけています',
    owned: 'もっています',
    affordable: 'こうかんできます',
    tooDear: 'コインがたりません',
  },
  price: coins => `${coins}コイン`,
  question: name => `「${name}」に しますか？`,
  cost: (price, left) =>
    `${price}コインと こうかんします。のこり${left}コインです。`,
  confirm: 'こうかんする',
  triedOn: name => `「${name}」を おためし中`,
  shortBy: coins => `あと ${coins}コイン`,
  later: 'また こんど',
};

const conditions = {
  totalSessions: count => `ケア ${count}回`,
  levelReached: level => `レベル ${level}`,
  eyeLevelCount: count => `目線チャレンジ ${count}回`,
  categoryTried: count => `${count}種類のケア`,
};

export const badgeWords = {
  countLabel: (earned, total) => `バッジ ${total}個のうち ${earned}個`,
  empty: 'ケアを ひとつ おえると、さいしょのバッジが とどきます。',
  condition: badge => conditions[badge.conditionType](badge.threshold),
  locked: progress => `${progress} これからのバッジ`,
  arrivesAt: condition => `${condition}で とどきます`,
  share: '画像でシェア',
  shareFailed: '画像を つくれませんでした。もういちど おためしください。',
};

export const growth = {
  stagesTitle: 'めぶまるの すがた',
  stages: ['めばえ', 'ふたば', 'わかば', 'つぼみ', 'ほころび', 'まんかい'],
  fromLevel: level => `レベル ${level}〜`,
  current: 'いまここ',
  keepsakesTitle: 'お庭の おくりもの',
  nextKeepsake: 'つぎの おくりもの',
  nextKeepsakeAt: (level, xp) => `レベル ${level} まで あと ${xp} XP`,
  keepsakesHelp: 'レベルが 上がるたびに、お庭に ひとつ とどきます。',
  allKeepsakes: 'おくりものが ぜんぶ そろいました。',
};

export const recordWords = {
  careDays: 'ケアした日',
  sessions: 'ケアの回数',
  minutes: 'ケアの時間',
  longestStreak: '最長れんぞく',
  days: count => `${count}日`,
  times: count => `${count}回`,
  minutesCount: count => `${count}分`,
  previousMonth: '前の月',
  nextMonth: 'つぎの月',
  chooseMonth: '年と月を えらぶ',
  yearsLabel: '年',
  yearName: year => `${year}年`,
  monthName: number => `${number}月`,
  totalsTitle: 'これまでの あゆみ',
  dayWithCare: (day, count) => `${day} ケア ${count}回`,
  emptyMonth: 'ケアをした日に、お花が ひとつ さきます。',
  unreadableMonth:
    'この月の 記録を 読みこめませんでした。あとで もういちど ひらいてみてください。',
  areasTitle: 'この月のケア',
  otherAreas: { reset: '1分・2分', eyeLevel: '目線', other: 'そのほか' },
  retiredRoutine: 'ケア',
  xp: xp => `+${xp} XP`,
};
