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

const ONE_LINE_CHARACTERS = 17;

/** Text too long for one line starts each sentence on a line of its own. */
export const sentencesOf = text =>
  text.length > ONE_LINE_CHARACTERS ? text.split(/(?<=。)/) : [text];
