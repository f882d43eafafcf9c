import topics from '../../src/content/data/talk.json';
import { lineFor, linesFor } from '../../src/rules/talk';
import { range } from '../../src/utils/numbers';
import { momentOf } from '../support/testPhone';

test('a summer morning after care has its own lines and no others', () => {
  const lines = linesFor(momentOf('2027-07-01T08:00'), 0, true);
  expect(lines).toEqual(
    expect.arrayContaining([
      'おはよう。いい朝だね。',
      'お水、のんでる？',
      '今日のお花、さいたよ。',
    ]),
  );
  [
    'しずかな夜だね。',
    '息が 白くなるね。',
    'つぼみが ついたよ。',
    '1分だけ、いっしょに どう？',
  ].forEach(line => expect(lines).not.toContain(line));
});

test('there are 60 or more lines, and each is said at some time', () => {
  const moments = ['04-01T08', '07-01T13', '10-01T18', '12-01T23'].map(when =>
    momentOf(`2027-${when}:00`),
  );
  const said = new Set(
    moments.flatMap(moment =>
      range(6).flatMap(stage => linesFor(moment, stage, stage > 2)),
    ),
  );
  expect(said).toEqual(new Set(topics.flatMap(topic => topic.lines)));
  expect(said.size).toBeGreaterThanOrEqual(60);
});

test('twenty taps give twenty different lines', () => {
  expect(
    new Set(
      range(20).map(taps =>
        lineFor(momentOf('2027-01-07T12:00'), 1, false, taps),
      ),
    ).size,
  ).toBe(20);
});
