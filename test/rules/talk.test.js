import { topics } from '../../src/content/talk';
import { visitors } from '../../src/content/visitors';
import { ambienceOn, HOURS } from '../../src/rules/ambience';
import { lineFor, linesFor } from '../../src/rules/talk';
import { addDays } from '../../src/utils/calendar';
import { range } from '../../src/utils/numbers';

const situationOf = (date, hour, stage, isDone) => ({
  ...ambienceOn(date, hour),
  date,
  stage,
  isDone,
});

const everySituation = range(365)
  .flatMap(day =>
    HOURS.flatMap(hour =>
      [false, true].map(isDone =>
        situationOf(addDays('2027-01-01', day), hour, day % 6, isDone),
      ),
    ),
  )
  .map(situation => ({ ...situation, lines: linesFor(situation) }));

test.each([
  [
    /ぽかぽか|ひなた|空が 高く|虹/,
    ({ hour, stage }) => hour === 'day' && stage >= 3,
  ],
  [/月あかり|光が さして|今日のお花/, ({ isDone }) => isDone],
  [/スマホ|1分だけ/, ({ isDone }) => !isDone],
  [/夜だね|月あかり|星が/, ({ hour }) => hour === 'night'],
  [/おはよう/, ({ hour }) => hour === 'dawn'],
  [/雪/, ({ weather }) => weather === 'snow'],
])('%s is said only when the picture agrees', (words, agrees) => {
  const saidIn = everySituation.filter(({ lines }) => words.test(lines.join()));
  expect(saidIn).not.toEqual([]);
  expect(saidIn.filter(situation => !agrees(situation))).toEqual([]);
});

test('each line is said at some time', () => {
  const said = new Set(everySituation.flatMap(({ lines }) => lines));
  expect(
    topics
      .flatMap(topic => topic.lines)
      .filter(line => !said.has(line.replace('{theme}', 'うなじの日'))),
  ).toEqual([]);
});

test("the day's news comes first: a visitor, a festival, then the theme", () => {
  const visit = { visitor: visitors[0], meeting: 1 };
  const tsukimi = situationOf('2027-09-15', 'dusk', 0, false);
  expect(linesFor({ ...tsukimi, visit }).slice(0, 3)).toEqual([
    visitors[0].meetings[1].line,
    '今夜は お月見だね。',
    '今日は 肩甲骨の日だよ。',
  ]);
});

test('fifteen taps give fifteen different lines', () => {
  const situation = situationOf('2027-01-12', 'day', 1, false);
  expect(new Set(range(15).map(taps => lineFor(situation, taps))).size).toBe(
    15,
  );
});
