const KANJI = '\\u4e00-\\u9fff';
const KATAKANA = '\\u30a1-\\u30fa';

const BREAK = new RegExp(
  [
    '(?<=[ 、。・！？を])(?![ 、。」])',
    `(?<=[にはがのや])(?=[${KANJI}${KATAKANA}])`,
    `(?<=[${KANJI}]{2})(?=[${KATAKANA}])`,
    `(?<=[${KANJI}${KATAKANA}][がに])(?![ 、。はも])`,
  ].join('|'),
);

/** Cuts Japanese text where a line may end. The pieces join back into it. */
export const phrasesOf = text => text.split(BREAK);
