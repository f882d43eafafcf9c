import { twoDigits } from '../../utils/calendar';

export const home = {
  streak: days => `れんぞく ${days}日`,
  welcome: 'おかえりなさい。今日からまた はじめましょう。',
  greet: name => `${name}に あいさつ`,
  flowers: count => `お花 ${count}本`,
  themeIs: '今日は',
  talk: 'めぶまると おはなし',
  doneToday: '今日のケア できました',
  toNextLevel: xp => `つぎまで ${xp} XP`,
  topLevel: 'まんかいです',
};

export const player = {
  leadIn: 'まもなく はじまります',
  leadInHint: '鏡のように まねしてね',
  hold: 'そのまま',
  back: 'もどして',
  paused: '一時停止中',
  rest: 'この動きは お休み',
  unrest: 'もとの動きに もどす',
  resting: name => `「${name}」は お休み中`,
  next: 'つぎは',
  last: 'これで さいご',
  lastHint: 'ゆっくり いきましょう',
  stepLabel: (number, total) => `${total}ステップ中 ${number}番目`,
  timeLeft: seconds =>
    `のこり ${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`,
  stopTitle: 'むりせず 休みましょう',
  goHome: 'ホームへもどる',
  goOn: 'つづける',
  finished: 'さいごまで できました',
  leaveUnsaved: '記録せずに もどる',
};

export const result = {
  praises: [
    'おつかれさま！',
    'よく できました！',
    'いい のびでした！',
    '今日も ありがとう！',
    'ひと息 つけたね！',
    'はなまるです！',
    'いっしょに できたね！',
    'その ちょうし！',
    'すてきな ひと休み！',
    'ぱちぱちぱち！',
    'のびのび できたね！',
  ],
  grown: 'めぶまるが 育ちました！',
  levelUp: 'レベルアップ！',
  xp: 'XP',
  flower: number => `${number}本めの花`,
  newFlower: 'はじめての花',
  meetings: [
    'はじめて お庭に きてくれました',
    'また あそびに きてくれました',
    'なかよしに なりました',
  ],
  microSeason: name => `${name}の ころ`,
  newLevel: level => `レベル ${level} になりました`,
  keepsake: name => `お庭に「${name}」が やってきました`,
  newBadge: condition => `${condition}の バッジ`,
  near: {
    badge: ({ left }) => `あと ${left}回の ケアで、つぎの バッジ`,
    keepsake: ({ left }) => `あと ${left} XP で、お庭に おくりもの`,
    item: ({ left, name }) =>
      left > 0
        ? `あと ${left}コインで、きせかえの「${name}」`
        : `きせかえの「${name}」と こうかんできます`,
  },
  capped: '今日の成長は ここまで。たっぷり育ちました。',
  coinsCut: '今日のコインは ここまで。たくさん あつまりました。',
  eyeLevelSpent:
    '目線チャレンジの ごほうびは 1日3回まで。たくさん 見上げましたね。',
  done: 'おわる',
  share: 'バッジをシェア',
  shareOne: badge => `${badge}をシェア`,
};

export const areas = {
  prompt: '気になるところだけ どうぞ',
  seconds: seconds => `${seconds}秒`,
  recent: 'さいきんのケア',
  at: place => `${place}で`,
  places: { desk: 'デスク', train: '電車', home: 'おうち' },
};

export const eyeLevel = {
  hints: {
    low: 'もうすこし 立ててみて',
    inside: 'いいかんじ！ そのまま',
    high: 'すこし ねかせてみて',
  },
  advice: 'スマホを 目の高さで 15秒',
  paused: 'ひと休み中',
  pausedHelp: 'いつでも つづきから どうぞ',
  gauge: 'スマホのかたむき',
  gaugeHelp: 'みどりの はんいで タイマーが すすみます',
  unavailable: 'モーションセンサーを使えません',
  manualHelp:
    'かわりに 15秒のタイマーで 練習できます。ごほうびや 記録は つきません。',
  manualStart: 'タイマーをはじめる',
  manualRunning: 'スマホを 目の高さに',
  manualDone: '15秒 たちました',
  manualAgain: 'もういちど',
};
