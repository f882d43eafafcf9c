import { dailyRoutineOn } from '../content/routines';
import { topics } from '../content/talk';
import { daysBetween } from '../utils/calendar';
import { inTurn } from '../utils/lists';

/*
 * A situation is the garden's ambience, with the `date`, めぶまる's `stage`,
 * whether today's care `isDone`, and any `visit`.
 */

const fits = ({ when }, situation) =>
  Object.entries(when).every(([key, wanted]) =>
    [wanted].flat().includes(situation[key]),
  );

const linesIn = (rows, situation) =>
  rows
    .filter(topic => fits(topic, situation))
    .flatMap(topic => topic.lines)
    .map(line =>
      line.replace('{theme}', () => dailyRoutineOn(situation.date).theme),
    );

/** The day's news comes first. The small talk opens on another line each day. */
export const linesFor = situation => {
  const { visit, date } = situation;
  const smallTalk = linesIn(
    topics.filter(topic => !topic.isNews),
    situation,
  );
  const first =
    Math.abs(daysBetween('1970-01-01', date) * 7) % smallTalk.length;
  return [
    ...(visit ? [visit.visitor.meetings[visit.meeting].line] : []),
    ...linesIn(
      topics.filter(topic => topic.isNews),
      situation,
    ),
    ...smallTalk.slice(first),
    ...smallTalk.slice(0, first),
  ];
};

export const lineFor = (situation, taps) => inTurn(linesFor(situation), taps);
