const UNCHANGED = 'いまの記録は そのままです。';

export const transferWords = {
  intro: 'めぶまると いっしょに お引っこし',
  detail: 'iPhone でも Android でも 使えます。',
  save: {
    title: 'いままでの スマホで',
    help: '記録を ひとつの ファイルに します。メールなどで 送るか、すきな場所に 保存してください。',
    label: '記録を書きだす',
  },
  open: {
    title: 'あたらしい スマホで',
    help: 'そのファイルを えらびます。中身を 見てから きめられます。',
    label: '記録を読みこむ',
  },
  question: '記録を いれかえますか？',
  here: 'いまの記録',
  there: 'ファイルの記録',
  unknown: '読みこめません',
  careDays: days => `ケアした日 ${days}日`,
  lastCare: 'さいごの ケア',
  noCare: 'まだ ありません',
  consequence:
    'いまの記録と 設定は、ファイルの ものに かわります。もとには もどせません。',
  behind: 'いまの記録のほうが 育っています。',
  confirm: 'この記録にする',
  importing: 'お引っこし中',
  working: 'すこし お待ちください',
  done: '記録を ひきつぎました。',
  problems: megabytes => ({
    cutShort: `ファイルが 途中までしか 読めません。もういちど 書きだして ください。${UNCHANGED}`,
    newer: `あたらしい めぶくびの ファイルです。アプリを 最新にして ください。${UNCHANGED}`,
    foreign: `めぶくびの ファイルでは ないようです。${UNCHANGED}`,
    damaged: `ファイルの中身が こわれています。もういちど 書きだして ください。${UNCHANGED}`,
    tooLarge: `${megabytes}MB をこえる ファイルは 読みこめません。${UNCHANGED}`,
    unreadable: `ファイルを ひらけませんでした。スマホに 保存してから えらんでください。${UNCHANGED}`,
    notSaved: `保存できませんでした。スマホの空き容量を たしかめてください。${UNCHANGED}`,
    monthShut:
      'ひらけない月が あり、書きだしを やめました。スマホを 再起動して おためしください。',
    tooMany: `記録が ${megabytes}MB をこえていて、書きだせません。`,
    notShared: '書きだせませんでした。スマホの空き容量を たしかめてください。',
  }),
};
