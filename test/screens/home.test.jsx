import { act, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import {
  delightOf,
  gardenPoseOf,
  pastimesOf,
} from '../../src/character/motion/pastimes';
import { icons } from '../../src/constants/icons';
import { flowers } from '../../src/content/flowers';
import { keepsakesUpTo } from '../../src/content/keepsakes';
import { flowerOn } from '../../src/rules/finds/almanac';
import { linesFor } from '../../src/rules/talk';
import { gardenShapes } from '../../src/scenery/garden';
import { landShapes } from '../../src/scenery/land';
import { motifs } from '../../src/scenery/motifs';
import { visitorShapes } from '../../src/scenery/visitors';
import { selectVisitorToday } from '../../src/store/selectors';
import { ambienceAt } from '../support/ambience';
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
import { doSession } from '../support/testPhone';
import { dressed, life } from '../support/users';

const WELCOME = 'おかえりなさい';

const hasTick = () => drawn().some(({ d }) => d === icons.check.icon[4]);

const isPosed = pose => isDrawn(steadyShapes(pose, dressed.look));

const caredToday = {
  ...dressed.records,
  sessions: life({ days: 2, daysAgo: 0 }).sessions,
};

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
    'レベル 2つぎまで 80 XP',
  );
  expect([barsDrawn(), ringsDrawn()]).toEqual([[20], [20]]);
  expect(hasTick()).toBe(true);
});

test('the top level stays full, and a day without care has no tick', async () => {
  await renderApp({ records: { progress: { xp: 30_000 } } });
  expect(wordsAt('レベル 30 まんかいです')).toBe('レベル 30まんかいです');
  expect([barsDrawn(), ringsDrawn()]).toEqual([[100], [100]]);
  expect(hasTick()).toBe(false);
  expect(scenesDrawn()).toEqual([5]);
});

test('めぶまる is drawn at its stage, in its outfit, under its sky', async () => {
  await renderApp({ records: dressed.records });
  expect(looksDrawn()).toEqual(dressed.asDrawn);
  expect(scenesDrawn()).toEqual([2]);
});

test.each([
  ['light', 1],
  ['dark', 0],
])(
  'in %s the garden has its flowers and keepsakes, with care %i days ago',
  async (scheme, daysAgo) => {
    setScheme(scheme);
    const { sessions } = life({ days: 9, daysAgo });
    const { device } = await renderApp({
      records: { sessions, progress: { xp: 300 } },
    });
    const ambience = ambienceAt(device.clock.now());
    const garden = gardenShapes({
      careDays: 9,
      recent: sessions.map(({ localDate }) => flowerOn(localDate).id).reverse(),
      kinds: flowers.filter(({ month }) => month === 3).map(({ id }) => id),
      keepsakes: keepsakesUpTo(4),
      ambience,
    });
    expect(
      isDrawn(landShapes(0, scheme, ambience, daysAgo === 0, garden)),
    ).toBe(true);
    expect(words()).toContain('お花 9本');
  },
);

test("めぶまる tells of today's visitor, who answers a tap, and then of the day", async () => {
  const { device, phone, launch } = await renderApp({ records: caredToday });
  const visit = selectVisitorToday(launch().getState());
  const { visitor, meeting } = visit;
  const [news, ...smallTalk] = linesFor({
    ...ambienceAt(device.clock.now()),
    date: '2027-03-10',
    stage: 2,
    isDone: true,
    visit,
  });
  const expectSaid = line => {
    expect(phone.announced.at(-1)).toBe(line);
    expect(words()).toContain(line);
  };
  expect(isDrawn(visitorShapes(visitor.id, meeting))).toBe(true);
  expect(words()).toContain(news);

  await press(`${visitor.name}に あいさつ`);
  expectSaid(visitor.meetings[meeting].reply);
  for (const line of smallTalk) {
    await press('めぶまると おはなし');
    expectSaid(line);
  }
});

test.each([
  [false, dressed.records],
  [true, caredToday],
])(
  'with care done %s, めぶまる has its pose, its answer to a tap and its pastimes',
  async (isDone, records) => {
    await renderApp({ records });
    await press('めぶまると おはなし');
    await pass(0.2);
    await pass(1);
    expect(isPosed(delightOf(2, isDone).pose)).toBe(true);
    await pass(3);
    expect(isPosed(gardenPoseOf(2, isDone))).toBe(true);
    await pass(6);
    expect(isPosed(pastimesOf(2, isDone, false)[1].pose)).toBe(true);
  },
);

test('at night めぶまる dozes off, and a tap wakes it', async () => {
  await renderApp({
    records: dressed.records,
    prepare: ({ setClock }) => setClock('2027-03-10T23:00'),
  });
  const [doze] = pastimesOf(2, false, true);
  await pass(8);
  expect(isPosed(doze.pose)).toBe(true);
  await press('めぶまると おはなし');
  await pass(5);
  expect(isPosed(gardenPoseOf(2, false))).toBe(true);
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

test('opening another screen renders nothing of the garden again', async () => {
  await renderApp();
  const mebumaru = screen.getByRole('button', { name: 'めぶまると おはなし' });
  const { props } = mebumaru;
  await press('設定');
  expect(mebumaru.props === props).toBe(true);
});

test("the day's care lights the garden without building it again", async () => {
  const { store } = await renderApp({ records: life({ days: 80 }) });
  const benchView = () =>
    screen
      .UNSAFE_getAllByType(Path)
      .find(path => path.props.d === motifs.bench[0].d).instance;
  const before = benchView();
  await act(async () => doSession(store, 'daily-minute'));
  expect(hasTick()).toBe(true);
  expect(benchView() === before).toBe(true);
});
