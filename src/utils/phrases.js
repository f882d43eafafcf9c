const KANJI = '\\u4e00-\\u9fff';
const KATAKANA = '\\u30a1-\\u30fa';

const PHRASE_ENDS = [
  '(?<=[ 、。・！？を])',
  `(?<=[にはがのや])(?=[${KANJI}${KATAKANA}])`,
  `(?<=[${KANJI}]{2})(?=[${KATAKANA}])`,
  `(?<=[${KANJI}${KATAKANA}][がに])(?![はもらりるれ])`,
];

const BREAK = new RegExp(`(?:${PHRASE_ENDS.join('|')})(?![ 、。」！？っ])`);

/** Cuts Japanese text where a line may end. The pieces join back into it. */
export const phrasesOf = text => text.split(BREAK);
