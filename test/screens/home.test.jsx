import { act, screen } from '@testing-library/react-native';
import { CHEERING, RESTING } from '../../src/character/motion/stances';
import { keepsakes, keepsakesUpTo } from '../../src/content/keepsakes';
import { lineFor } from '../../src/rules/talk';
import { gardenShapes } from '../../src/scenery/garden';
import { motifs } from '../../src/scenery/motifs';
import { wordsAt } from '../support/finders';
import {
  barsDrawn,
  drawn,
  isDrawn,
  looksDrawn,
  placings,
  ringsDrawn,
  scenesDrawn,
  setScheme,
  steadyShapes,
} from '../support/pictures';
import { pass, press, renderApp, words } from '../support/renderApp';
import { dressed, life } from '../support/users';

const WELCOME = 'おかえりなさい';

test('the figures are shown, and read with their names', async () => {
  const records = life({ days: 7, daysAgo: 0 });
  await renderApp({
    records: {
      ...records,
      progress: { ...records.progress, currentStreak: 4 },
    },
  });
  expect(wordsAt('れんぞく 4日')).toBe('れんぞく 4日');
  expect(wordsAt('コイン 35枚')).toBe('35');
  expect(wordsAt('レベル 2 つぎまで 80 XP 今日のケア できました')).toBe(
    'レベル 2つぎまで 80 XP今日のケア できました',
  );
  expect([barsDrawn(), ringsDrawn()]).toEqual([[20], [20]]);
});

test('the top level stays full, and a day without care has no tick', async () => {
  await renderApp({ records: { progress: { xp: 30_000 } } });
  expect(wordsAt('レベル 30 まんかいです')).toBe('レベル 30まんかいです');
  expect([barsDrawn(), ringsDrawn()]).toEqual([[100], [100]]);
  expect(scenesDrawn()).toEqual([5]);
});

test('めぶまる is drawn at its stage, in its outfit, under its sky', async () => {
  await renderApp({ records: dressed.records });
  expect(looksDrawn()).toEqual(dressed.asDrawn);
  expect(scenesDrawn()).toEqual([2]);
});

test('the garden has a flower for each day of care and a keepsake for each level', async () => {
  const { sessions } = life({ days: 5, perDay: 2 });
  await renderApp({ records: { sessions, progress: { xp: 300 } } });
  expect(isDrawn(gardenShapes(5, [], 'light'))).toBe(true);
  expect(isDrawn(gardenShapes(6, [], 'light'))).toBe(false);
  expect(keepsakes.filter(({ motif }) => isDrawn(motifs[motif]))).toEqual(
    keepsakesUpTo(4),
  );
});

test('in dark mode night falls on the sky, the land and the beds', async () => {
  setScheme('dark');
  await renderApp({ records: life({ days: 40 }) });
  expect(scenesDrawn()).toEqual([0]);
  expect(isDrawn(gardenShapes(40, [], 'dark'))).toBe(true);
});

test('めぶまる says what suits the day, and answers each tap aloud', async () => {
  const { sessions } = life({ days: 1, daysAgo: 0 });
  const { device, phone } = await renderApp({
    records: { ...dressed.records, sessions },
  });
  const lineAfter = taps => lineFor(device.clock.now(), 2, true, taps);
  expect(words()).toContain(lineAfter(0));
  // Only some of the lines depend on the stage and the care, so hear them all.
  let taps = 0;
  do {
    await press('めぶまると おはなし');
    taps += 1;
    expect(phone.announced.at(-1)).toBe(lineAfter(taps));
    expect(words()).toContain(lineAfter(taps));
  } while (lineAfter(taps) !== lineAfter(0));
});

test('めぶまる cheers at a tap, then rests again', async () => {
  await renderApp({ records: dressed.records });
  const poses = () =>
    [RESTING[2], CHEERING].filter(pose =>
      isDrawn(steadyShapes(pose, dressed.look)),
    );
  await press('めぶまると おはなし');
  await pass(1);
  expect(poses()).toEqual([CHEERING]);
  await pass(2);
  expect(poses()).toEqual([RESTING[2]]);
});

test('めぶまる breathes, with no repaint, only while the app is in front', async () => {
  const { phone } = await renderApp();
  const first = placings();
  const paths = drawn();
  await pass(1);
  expect(placings()).not.toEqual(first);
  expect(drawn()).toEqual(paths);

  await act(async () => phone.setAppState('background'));
  const last = placings();
  await pass(1);
  expect(placings()).toEqual(last);
});

test('someone who was away is welcomed once, beside a plain 0', async () => {
  const { stored } = await renderApp({
    records: life({ days: 4, daysAgo: 5 }),
  });
  expect(words()).toContain(WELCOME);
  expect(words()).toContain('れんぞく 0日');
  expect(stored().progress.welcomeShownForDate).toBe('2027-03-10');
  await press('設定');
  await press('もどる');
  expect(words()).not.toContain(WELCOME);
});

test('each shortcut opens the screen that it names', async () => {
  await renderApp();
  for (const name of [
    'ケアをえらぶ',
    '目線チャレンジ',
    'きせかえ',
    'バッジ',
    'きろく',
    '設定',
  ]) {
    await press(name);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    await press('もどる');
  }
});
