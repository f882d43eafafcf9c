import { act, screen } from '@testing-library/react-native';
import { LOOKING_DOWN, LOOKING_UP } from '../../src/character/motion/stances';
import { blended } from '../../src/character/rig/pose';
import { inks } from '../../src/constants/tokens';
import { angleOf } from '../../src/utils/numbers';
import { labels, wordsAt } from '../support/finders';
import {
  drawn,
  isDrawn,
  looksDrawn,
  ringsDrawn,
  scenesDrawn,
  steadyShapes,
} from '../support/pictures';
import { pass, press, renderApp, words } from '../support/renderApp';
import { failWrites } from '../support/testPhone';
import { dressed, life } from '../support/users';

const UNAVAILABLE = 'モーションセンサーを使えません';

const open = async options => {
  const testPhone = await renderApp(options);
  const { phone, setClock } = testPhone;
  await press('目線チャレンジ');
  return {
    ...testPhone,
    holdAt: (pitch, seconds) => {
      phone.setPitch(pitch);
      return pass(seconds);
    },
    leaveUntil: async (wall, state = 'background') => {
      await act(async () => phone.setAppState(state));
      expect([phone.isSensing, phone.awake]).toEqual([false, false]);
      setClock(wall);
      await act(async () => phone.setAppState('active'));
    },
  };
};

const isGazing = share =>
  isDrawn(steadyShapes(blended(LOOKING_DOWN, LOOKING_UP, share), dressed.look));

const gauge = () => screen.getByLabelText('スマホのかたむき');

const needleDegrees = () => {
  const [cos, sin] = gauge().findAll(({ props }) => props.jestAnimatedProps)[0]
    .props.jestAnimatedProps.value.matrix;
  return angleOf(-sin, cos);
};

test("the user's own めぶまる, the gauge and the hint follow the pitch", async () => {
  // Each sample starts a new glide, so frames must come faster than samples.
  global.requestAnimationFrame = draw =>
    setTimeout(() => draw(performance.now()), 40);
  const { phone, holdAt } = await open({ records: dressed.records });
  expect(looksDrawn()).toEqual(dressed.asDrawn);
  expect(scenesDrawn()).toEqual([2]);
  expect(words()).toContain('スマホを 目の高さで 15秒');

  for (const [pitch, gaze, hint, hasArrow] of [
    [0, 0, 'もうすこし 立ててみて', true],
    [45, 0.5, 'もうすこし 立ててみて', true],
    [95, 1, 'いいかんじ！ そのまま', false],
    [115, 1, 'すこし ねかせてみて', true],
  ]) {
    await holdAt(pitch, 3);
    expect([0, 0.5, 1].filter(isGazing)).toEqual([gaze]);
    expect(needleDegrees()).toBeCloseTo(pitch, 0);
    expect(drawn(gauge()).some(path => path.stroke === inks.arrow)).toBe(
      hasArrow,
    );
    expect(words()).toContain(hint);
    expect(phone.announced.at(-1)).toBe(hint);
  }
});

test('a hold counts down aloud on a lit screen, waits out a dip, and ends with one pulse', async () => {
  const { phone, holdAt } = await open();
  await holdAt(80, 6.5);
  await holdAt(45, 2);
  expect(wordsAt('のこり 9秒')).toBe('9');
  expect(ringsDrawn()).toEqual([60]);
  expect([phone.pulses, phone.awake]).toEqual([0, true]);

  await holdAt(80, 9);
  expect([phone.pulses, phone.awake, phone.isSensing]).toEqual([
    1,
    false,
    false,
  ]);
  expect(phone.announced.filter(text => text.includes('のこり'))).toEqual([
    'のこり 15秒',
    'のこり 10秒',
    'のこり 5秒',
  ]);
  expect(labels(/\+/)).toEqual(['XP +5', 'コイン +3']);
});

test.each(['inactive', 'background'])(
  'a hold left %s for three days waits for the user',
  async state => {
    const { phone, holdAt, leaveUntil } = await open();
    await holdAt(80, 1.5);
    await leaveUntil('2027-03-13T09:00', state);
    await pass(2);
    expect(labels(/のこり/)).toEqual(['のこり 14秒']);
    expect(words()).toContain('ひと休み中');
    expect(phone.announced.at(-1)).toBe('ひと休み中');
    expect([phone.isSensing, phone.awake]).toEqual([false, false]);

    await press('再開');
    await pass(1);
    expect(labels(/のこり|再開/)).toEqual(['のこり 13秒']);
    expect(phone.awake).toBe(true);
  },
);

test.each([
  ['10T09:05', '10T09:06', '10T00:00:00', '10'],
  ['13T00:02', '13T00:03', '12T15:02:00', '13'],
  ['13T23:59:50', '14T00:00:05', '13T14:59:50', '13'],
])(
  'a hold taken up at %s and ended at %s began at %s UTC, and belongs to day %s',
  async (resumed, ended, started, day) => {
    const { stored, setClock, holdAt, leaveUntil } = await open();
    await leaveUntil(`2027-03-${resumed}`);
    await press('再開');
    setClock(`2027-03-${ended}`);
    await holdAt(80, 15.5);
    expect(stored().sessions).toMatchObject([
      { startedAt: `2027-03-${started}.000Z`, localDate: `2027-03-${day}` },
    ]);
  },
);

test('a hold that is saved only the next day belongs to the day it was done', async () => {
  const { storage, stored, holdAt, leaveUntil } = await open();
  const mend = failWrites(storage);
  await holdAt(80, 15.5);
  expect(words()).toContain('保存できませんでした');
  mend();
  await leaveUntil('2027-03-11T08:00');
  await press('もういちど ためす');
  expect(stored().sessions).toMatchObject([
    { localDate: '2027-03-10', localTime: '09:00' },
  ]);
});

test('when only coins are cut, Result says so and does not call the day complete', async () => {
  const records = life({ days: 1, daysAgo: 0 });
  Object.assign(records.sessions[0], { xpGained: 54, coinsGained: 28 });
  const { holdAt } = await open({ records });
  await holdAt(80, 15.5);
  expect(labels(/\+/)).toEqual(['XP +5', 'コイン +2']);
  expect(words()).toContain('今日のコインは ここまで。');
  expect(words()).not.toContain('今日の成長は ここまで。');
});

test('the screen stays on while the band is being found, but not on a phone put down', async () => {
  const { device, phone } = await renderApp();
  // A sample a second is enough for a phone lying still.
  device.pitch.subscribe = onPitch => {
    const timer = setInterval(onPitch, 1000, 0);
    return () => clearInterval(timer);
  };
  await press('目線チャレンジ');
  await pass(119);
  expect(phone.awake).toBe(true);
  await pass(1);
  expect([phone.awake, labels(/再開/)]).toEqual([false, ['再開']]);
});

test('going back records nothing, and lets the sensor and the screen rest', async () => {
  const { phone, stored, holdAt } = await open();
  await holdAt(80, 1);
  await press('もどる');
  expect([phone.isSensing, phone.awake, stored().sessions]).toEqual([
    false,
    false,
    [],
  ]);
});

test('a silent sensor leads to the note', async () => {
  const { device } = await renderApp();
  device.pitch.subscribe = () => () => {};
  await press('目線チャレンジ');
  await pass(3);
  expect(words()).toContain(UNAVAILABLE);
});

test('without a sensor the manual timer runs, pauses, pulses and records nothing', async () => {
  const { phone, stored, holdAt, leaveUntil } = await open({
    records: dressed.records,
  });
  const before = stored();
  await holdAt(null, 1);
  expect(words()).toContain(UNAVAILABLE);
  expect([phone.announced.at(-1), phone.awake]).toEqual([UNAVAILABLE, false]);
  expect([looksDrawn(), isGazing(1)]).toEqual([dressed.asDrawn, true]);

  await press('タイマーをはじめる');
  await pass(6);
  await leaveUntil('2027-03-10T09:05');
  expect([wordsAt('のこり 9秒'), ringsDrawn()]).toEqual(['9', [60]]);
  await press('再開');
  expect([phone.pulses, phone.awake]).toEqual([0, true]);
  await pass(9);
  expect(words()).toContain('15秒 たちました');
  expect(phone.announced.at(-1)).toBe('15秒 たちました');
  expect([phone.pulses, phone.awake]).toEqual([1, false]);
  expect(stored()).toEqual(before);

  await press('もういちど');
  expect(labels(/のこり/)).toEqual(['のこり 15秒']);
});
