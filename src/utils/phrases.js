const KANJI = '\\u4e00-\\u9fff';
const KATAKANA = '\\u30a1-\\u30fa';
const HIRAGANA = '\\u3041-\\u3096';

const breakAt = places =>
  new RegExp(`(?:${places.join('|')})(?![\\s、。」！？っ])`);

const PAUSE = breakAt(['(?<=[\\s、。・！？])']);

const PARTICLE_END = breakAt([
  '(?<=を)',
  `(?<=[${HIRAGANA}])(?=\\d)`,
  `(?<=[にはがのや])(?=[${KANJI}${KATAKANA}])`,
  `(?<=[${KANJI}]{2})(?=[${KATAKANA}])`,
  `(?<=[${KANJI}${KATAKANA}][がに])(?![はもらりるれ])`,
]);

const WORD_END = breakAt([
  `(?<=[${HIRAGANA}])(?<![おご]|ひと)(?=[${KANJI}${KATAKANA}].{2})`,
  '(?<=て)(?=み|きた)',
  '(?<=」|ふっと|ゆっくり|やさしく|あたたかく|気持ち|すこし)',
  '(?=ください|でした|できま|しません|ではなく|だよね)',
  '(?=ように|ところ|ための|くらい|ままで|かたむき|センサー|ポリシー|時刻|（)',
]);

const cutIfOver = (length, place) => piece =>
  piece.trim().length > length ? piece.split(place) : piece;

/**
 * Cuts Japanese text where a line may end, and a long phrase finer than a short
 * one, so that it fits a line of large text. The pieces join back into the text.
 */
export const phrasesOf = text =>
  text
    .split(PAUSE)
    .flatMap(cutIfOver(5, PARTICLE_END))
    .flatMap(cutIfOver(6, WORD_END));

/** Unicode's word joiner has no width, and forbids a line break. */
export const JOINER = String.fromCharCode(0x2060);

const JAPANESE = /[\u3001-\u9fff]/;

/** Text that wraps only between phrases. Phones would break Japanese anywhere. */
export const withPhrasesJoined = text =>
  JAPANESE.test(text)
    ? phrasesOf(text)
        .map(phrase => phrase.replace(/\S(?=\S)/g, `$&${JOINER}`))
        .join('')
    : text;

const DIGIT_EMS = 0.63;

const emsOf = phrase => {
  const count = kind => phrase.split(kind).length - 1;
  return JAPANESE.test(phrase) ? count(JAPANESE) + DIGIT_EMS * count(/\d/) : 0;
};

/** In ems, counting Japanese characters, each one em wide, and the digits among them. */
export const widestPhraseOf = text => Math.max(...phrasesOf(text).map(emsOf));

const ONE_LINE_CHARACTERS = 17;

/** Text too long for one line starts each sentence on a line of its own. */
export const sentencesOf = text =>
  text.length > ONE_LINE_CHARACTERS ? text.split(/(?<=。)/) : [text];
