// What a speech engine can misread, respelled so that it cannot: kanji with a
// second reading, and a は that looks like the particle.
const READINGS = [
  [/上(?=[へと])/g, 'うえ'],
  [/下(?=[へのかを])/g, 'した'],
  [/止め/g, 'とめ'],
  [/床/g, 'ゆか'],
  [/肩甲骨/g, 'ケンコウコツ'],
  [/背すじ/g, 'せすじ'],
  [/足ぶみ/g, '足踏み'],
  [/わた毛/g, 'わたげ'],
  [/W/g, 'ダブリュー'],
  [/は(?=く$|いて|きま)/g, '吐'],
  [/はな(?=[すし])/g, '離'],
];

/** `text` as it is handed to a speech engine. */
export const readingOf = text =>
  READINGS.reduce((reading, pair) => reading.replace(...pair), text);
