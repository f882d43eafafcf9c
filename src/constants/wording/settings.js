export const reminderWords = {
  title: 'リマインダー',
  count: '1日の回数',
  perDay: count => `${count}回`,
  window: '時間帯',
  edges: { windowStart: 'はじまり', windowEnd: 'おわり' },
  pickTitle: edge => `${edge}の時刻`,
  hours: '時',
  minutes: '分',
  resting: '22時〜7時は お休みの時間',
  pickDone: 'きめる',
  weekdays: '曜日',
  times: 'お知らせする時刻',
  careQuiets: 'ケアのあとは お休み',
  quietSpan: count =>
    count === 1
      ? 'ケアが すんだ日は、お知らせしません。'
      : 'ケアのあと 1時間は、お知らせしません。',
  clipped: ({ windowStart, windowEnd }) =>
    `22:00〜07:00 は お休みの時間なので、${windowStart}〜${windowEnd} に しました。`,
  problems: {
    backwards: 'おわりは はじまりより あとの時刻に してください。',
    short: '時間帯は 1時間以上に してください。',
    night:
      '夜は お知らせしません。07:00〜22:00 のあいだで 1時間以上に してください。',
    noDays: '曜日を ひとつ以上 えらんでください。',
  },
  troubles: {
    denied:
      '通知が オフになっています。スマホの設定で、めぶくびの通知を 許可してください。',
    refused:
      'リマインダーを セットできませんでした。もういちど おためしください。',
  },
  openSystemSettings: 'スマホの設定をひらく',
};

export const offerWords = {
  question: 'あしたも 声をかけようか？',
  accept: 'リマインダーを使う',
  decline: 'また こんど',
  widget: 'ホーム画面の 長おしで、ウィジェットも おけるよ',
  accepted: 'まかせてね。時刻は 設定で かえられるよ。',
  notAllowed: '気がむいたら、設定を のぞいてね。',
};

export const widgetHelp = {
  title: 'ウィジェットの おきかた',
  purpose: 'タップすると、今日の1分が はじまります。',
  steps: [
    'ホーム画面の 空きを 長おし',
    'ウィジェットの 一覧を ひらく。iPhone は 「編集」か 「＋」から',
    'めぶくびを えらんで、すきな場所へ',
  ],
};

export const settingsWords = {
  haptics: '振動で お知らせ',
  addVoice:
    '日本語の声が ありません。スマホの 読み上げの設定から ダウンロードできます。',
  restedTitle: 'お休み中の動き',
  unrest: 'もどす',
  about: 'このアプリについて',
  version: 'バージョン',
  recordsTitle: '記録について',
  whereRecordsLive:
    '記録は このスマホの中に あります。アプリが 外へ送ることは なく、クラウドの バックアップにも 入りません。アプリを削除すると 記録も消えます。のこすときは ひきつぎから 書きだせます。',
  licencesIntro: 'めぶくびは、つぎのソフトウェアと フォントを 使っています。',
};

export const notifications = {
  channel: 'リマインダー',
  silentChannel: 'リマインダー（音なし）',
  texts: [
    '1分だけ、顔を上げてみませんか？',
    'めぶまると いっしょに、ひと休みしませんか？',
    '肩の力を ふっとぬいてみましょう。',
    '窓の外は どんな空でしょう。',
    'よかったら、深呼吸を ひとつ。',
    'お茶のついでに、のびをしませんか？',
    '手がすいたら、お庭をのぞいてみてね。',
  ],
};
