const START_UP_SEC = 0.25;
const MORA_SEC = 0.17;
const QUIET_AROUND_ADVICE_SEC = 1;

/** A generous guess at how long `text` takes to say. A kanji counts as two morae. */
export const secondsToSay = text =>
  START_UP_SEC + MORA_SEC * text.replace(/[\u4e00-\u9fff]/g, '..').length;

/** The stretches of an act that have a word. Neighbours with the same word are one. */
const wordsOf = ({ phases }) => {
  const words = [];
  for (const { word, startSec, endSec } of phases.filter(each => each.word)) {
    if (word === words.at(-1)?.word) {
      words.at(-1).endSec = endSec;
    } else {
      words.push({ word, startSec, endSec });
    }
  }
  return words;
};

/**
 * The line that the voice is on at `nowSec`, given the `last` one, which is
 * null after any silence. It returns `last` itself until something new is due.
 *
 * The cue comes first. A word that it covers is said only while most of its
 * phase is still to come. The advice goes where there is room, as in a hold.
 */
export const lineAfter = (last, { cue, advice }, act, nowSec) => {
  const isSameStep = last?.cue === cue && last.stepSec === act.startSec;
  const said = isSameStep ? last : { cue, stepSec: act.startSec };
  const endOf = text => nowSec + secondsToSay(text);
  const saying = (text, more) => ({
    ...said,
    ...more,
    text,
    endSec: endOf(text),
  });
  const words = wordsOf(act);

  // Joining late in a step, a cue must not cover the word that ends the move.
  if (!isSameStep && endOf(cue) <= words.at(-1).startSec) {
    return saying(cue);
  }
  const now = words.findLast(({ startSec }) => startSec <= nowSec);
  if (!now || nowSec < said.endSec) {
    return last;
  }
  if (
    now.startSec !== said.wordSec &&
    nowSec <= (now.startSec + now.endSec) / 2 &&
    endOf(now.word) < now.endSec
  ) {
    return saying(now.word, { wordSec: now.startSec });
  }
  if (
    !said.isAdvised &&
    nowSec >= said.endSec + QUIET_AROUND_ADVICE_SEC &&
    endOf(advice) + QUIET_AROUND_ADVICE_SEC <= now.endSec
  ) {
    return saying(advice, { isAdvised: true });
  }
  return last;
};
