import { partsOf } from '../../utils/calendar';

export const common = {
  appName: 'めぶくび',
  back: 'もどる',
  cancel: 'やめておく',
  close: 'とじる',
  retry: 'もういちど ためす',
  stop: 'やめる',
  pause: '一時停止',
  resume: '再開',
  coins: 'コイン',
  coinBalance: coins => `コイン ${coins}枚`,
  fraction: (part, whole) => `${part} / ${whole}`,
  level: level => `レベル ${level}`,
  secondsLeft: seconds => `のこり ${seconds}秒`,
  notSaved:
    '保存できませんでした。スマホの空き容量を たしかめて、もういちど おためしください。',
};

export const titles = {
  notice: '安全のために',
  areas: 'ケアをえらぶ',
  eyeLevel: '目線チャレンジ',
  wardrobe: 'きせかえ',
  badges: 'バッジ',
  records: 'きろく',
  album: 'ずかん',
  growth: 'せいちょう',
  settings: '設定',
  transfer: 'ひきつぎ',
  privacy: 'プライバシーポリシー',
  licences: 'ライセンス',
};

export const dates = {
  weekdays: ['日', '月', '火', '水', '木', '金', '土'],
  weekday: name => `${name}曜日`,
  short: date => partsOf(date).join('/'),
  month: month => `${partsOf(month)[0]}年${partsOf(month)[1]}月`,
  day: date => `${partsOf(date)[1]}月${partsOf(date)[2]}日`,
  full: date => `${partsOf(date)[0]}年${dates.day(date)}`,
};

export const safety = {
  greeting: 'はじめまして、めぶまるです',
  invitation: '1日1分、いっしょに 首と肩を のばしましょう。',
  noticeTitle: '習慣づくりの おともです',
  notice:
    'このアプリは、毎日のセルフケアを続けるためのものです。医療機器ではなく、診断や治療は行いません。',
  warningTitle: 'むりは しないでください',
  warning:
    '痛み・しびれ・めまいを感じたら、すぐにやめてください。首や肩にけがや病気のある方は、はじめる前に医師にご相談ください。',
  accept: 'わかりました',
};

export const voiceWords = {
  title: '声のガイド',
  sample: 'この声で ご案内します',
  farewell: 'おしまいです。おつかれさま',
  notes: {
    missing: 'スマホに 日本語の声が ありません。',
    givingWay: '画面の読み上げ中は、声のガイドは お休みです。',
    unsaved: common.notSaved,
  },
};

export const trouble = {
  notLoaded: '記録を読みこめませんでした',
  notLoadedHelp:
    '記録には 手をつけていません。アプリが最新か たしかめて、もういちど おためしください。',
  stillNotLoaded:
    'まだ 読みこめません。スマホを 再起動すると ひらけることが あります。',
  startOver: 'はじめから やりなおす',
  crashed: '画面を ひらけませんでした',
  crashedHelp: '記録は そのまま のこっています。',
};

export const erasing = {
  label: 'すべてのデータを削除',
  question: 'すべてのデータを削除しますか？',
  consequence:
    'レベル、コイン、きせかえ、バッジ、きろく、設定が すべて消えます。もとには もどせません。',
  confirm: '削除する',
  working: '削除しています',
  failed: '削除できませんでした。もういちど おためしください。',
};
