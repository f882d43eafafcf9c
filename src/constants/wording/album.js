export const album = {
  kindsLabel: 'ずかんの種類',
  kinds: { visitor: 'なかま', flower: 'お花', microSeason: '七十二候' },
  countLabel: (kind, count) => `見つけた${kind} ${count}`,
  introductions: {
    visitor: 'ケアを していると、だれかが お庭に あそびに きます。',
    flower: 'ケアをした日に、その月の お花が さきます。',
    microSeason:
      '5日ごとに うつる、小さな 季節です。ケアをすると あつまります。',
  },
  unknown: 'これからの おたのしみ',
  seasons: { spring: '春', summer: '夏', autumn: '秋', winter: '冬' },
  months: months => `${[...new Set([months[0], months.at(-1)])].join('〜')}月`,
  hints: {
    visitor: when => `${when}ごろ、お庭に あそびに きます`,
    flower: when => `${when}ごろの ケアで さきます`,
    microSeason: when => `${when}ごろに めぐってきます`,
  },
  // What each of a find's dates was.
  occasions: {
    visitor: ['はじめて 会った日', 'すこし 近づいた日', 'なかよしに なった日'],
    flower: ['はじめて さいた日'],
    microSeason: ['はじめて すごした日'],
  },
  quote: words => `「${words}」`,
  bonds: ['はじめまして', 'かおなじみ', 'なかよし'],
};
