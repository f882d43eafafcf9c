import { common, safety } from '../../src/constants/wording/common';
import { badges } from '../../src/content/badges';
import { flowers } from '../../src/content/flowers';
import { items } from '../../src/content/items';
import { visitors } from '../../src/content/visitors';

const name = `${common.appName} - 1日1分の首・肩ストレッチ`;

export const tagline = '1日1分、首と肩の ひと休み';

const description = `スマホやパソコンで、つい下を向いてばかりの毎日に。
あたまに芽のはえた「めぶまる」と いっしょに、1日1分、首と肩をのばしませんか。つづけるほど めぶまるは顔を上げ、空は晴れて、お庭に花がふえていきます。

■ まねするだけの「今日の1分」
めぶまるが 鏡のように動いて、お手本を見せてくれます。すわったままでできて、メニューは曜日ごとに かわります。にがてな動きは お休みにできます。

■ 場所や気分で えらべる
デスクで、電車で、おうちで。時間のある日は「じっくり2分」もどうぞ。「目線チャレンジ」では、スマホを目の高さに上げて 15秒すごします。

■ 目をとじたままでも
「声のガイド」をオンにすると、動きを声でご案内します。スマホに入っている日本語の声を使います。

■ ケアした日には、花がひとつ
お庭は 朝から夜へ、春から冬へと うつろいます。${visitors.length}のなかま、${flowers.length}のお花、七十二候を「ずかん」に集めましょう。

■ きせかえと バッジ
ケアでたまるコインで、${items.length}のきせかえと こうかんできます。バッジは ぜんぶで${badges.length}。画像にしてシェアできます。

■ お休みしても だいじょうぶ
あいだがあいても、めぶまるも お庭も そのまま。いつでも「おかえりなさい」と むかえます。

■ そっと お知らせ
リマインダーは、回数・曜日・時間帯をえらべて、夜は鳴りません。ホーム画面のウィジェットからも、タップひとつで はじめられます。

■ 記録は スマホの中に
通信も、アカウントも、広告も、アプリ内の課金もありません。機種変更のときは「ひきつぎ」で、記録をファイルにして移せます。

■ 安全のために
${safety.notice}
${safety.warning}`;

/** The text of each field in each store's form. */
export const listings = {
  appStore: {
    name,
    subtitle: 'めぶまると のびをして、お庭を育てよう',
    promotionalText:
      'すわったまま、めぶまるの まねをするだけ。1分のケアをした日には、お庭に花がひとつ咲きます。お休みしても だいじょうぶ。広告も アカウントも ありません。',
    keywords:
      'セルフケア,デスクワーク,深呼吸,習慣化,肩甲骨,リラックス,七十二候',
    description,
  },
  googlePlay: {
    name,
    shortDescription:
      'すわったまま1分、めぶまると いっしょに首と肩をのばそう。ケアした日には、お庭に花がひとつ咲きます。',
    description,
  },
};

/** The screenshots in order: a headline and a smaller line over each screen. */
export const captions = {
  home: [tagline, 'めぶまると いっしょに のびをしよう'],
  player: ['まねするだけで いい', 'すわったままで。声のガイドも あります'],
  result: ['ケアした日に、花がひとつ', 'めぶまるも すこしずつ 育ちます'],
  areas: ['場所や 気分で えらべる', 'デスクでも、電車でも、おうちでも'],
  album: ['お庭に なかまが やってくる', '季節の出会いを ずかんに 集めよう'],
  wardrobe: ['今日は なにを 着よう', 'ケアで たまったコインで きせかえ'],
  records: [
    'カレンダーが 花ばたけに',
    'ケアした日には、その月の お花が ならびます',
  ],
  night: ['夜は 月あかりの お庭で', '空も 草花も、時間と 季節で うつろいます'],
};
