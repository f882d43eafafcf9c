// After a space or punctuation, after を, and between a particle and a kanji.
const BREAK =
  /(?<=[ 、。・！？を])(?![ 、。」])|(?<=[にはが])(?=[\u4e00-\u9fff])/;

/** Cuts Japanese text where a line may end. The pieces join back into it. */
export const phrasesOf = text => text.split(BREAK);
