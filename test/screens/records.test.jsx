import { screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { routineById } from '../../src/content/routines';
import { HOLD_SEC } from '../../src/rules/eyeLevel';
import { flowerOn } from '../../src/rules/finds/almanac';
import { bloomShapes, flowerShapes } from '../../src/scenery/flowers';
import FlowerCalendar from '../../src/screens/records/components/FlowerCalendar';
import { sum } from '../../src/utils/numbers';
import { button, labels, styled, wordsAt, wordsIn } from '../support/finders';
import { drawn, isDrawn } from '../support/pictures';
import { press, renderApp, words } from '../support/renderApp';
import { havingDone, life } from '../support/users';

const EMPTY = 'ケアをした日に、お花が ひとつ さきます';

// A run of three days and a later one of two, so that no two totals agree.
const SESSIONS = [
  ['2027-02-27T07:30', 'thorough'],
  ['2027-02-28T21:05', 'thorough'],
  ['2027-03-01T12:00', 'thorough'],
  ['2027-03-08T10:15', 'thorough'],
  ['2027-03-09T08:10', 'daily-minute'],
  ['2027-03-09T13:20', 'neck-desk'],
  ['2027-03-09T18:45', 'eye-level'],
];

const openRecords = async (options = { prepare: havingDone(...SESSIONS) }) => {
  const app = await renderApp(options);
  await press('きろく');
  return app;
};

const flowers = () => labels(/日 ケア/);

test('the totals count days, sessions, whole minutes and the longest run', async () => {
  await openRecords();
  const seconds = sum(
    SESSIONS.map(([, id]) => routineById(id)?.durationSec ?? HOLD_SEC),
  );
  for (const [name, figure] of [
    ['ケアした日', '5日'],
    ['ケアの回数', '7回'],
    ['ケアの時間', `${Math.floor(seconds / 60)}分`],
    ['最長れんぞく', '3日'],
  ]) {
    expect(wordsAt(`${name} ${figure}`)).toBe(figure + name);
  }
});

test('each month has a flower on its days of care and on no other', async () => {
  const { phone } = await openRecords();
  expect(flowers()).toEqual([
    '3月1日 ケア 1回',
    '3月8日 ケア 1回',
    '3月9日 ケア 3回',
  ]);
  expect(wordsAt(/^3月8日/)).toBe('8');
  expect(button('つぎの月')).toBeDisabled();

  await press('前の月');
  expect(words()).toContain('2027年2月');
  expect(phone.announced.at(-1)).toBe('2027年2月');
  expect(flowers()).toEqual(['2月27日 ケア 1回', '2月28日 ケア 1回']);
  expect(button('前の月')).toBeDisabled();

  await press('つぎの月');
  expect(words()).toContain('2027年3月');
});

test('each day of care shows the bloom that it planted, in its own place', async () => {
  await openRecords();
  const calendar = screen.UNSAFE_getByType(FlowerCalendar);
  const [, , across, down] = calendar.findByType(Svg).props.viewBox.split(' ');
  const placesOf = ({ d }) => [
    ...new Set(
      [...d.matchAll(/M *([\d.]+) ([\d.]+)/g)].map(
        ([, x, y]) =>
          `week ${Math.floor((y / down) * 6)} ${
            '日月火水木金土'[Math.floor((x / across) * 7)]
          }`,
      ),
    ),
  ];
  const bloomAt = (date, ...places) =>
    bloomShapes(flowerOn(date).id).map(({ fill }) => [fill, places]);
  expect(drawn(calendar).map(path => [path.fill, placesOf(path)])).toEqual([
    ...bloomAt('2027-03-01', 'week 0 月', 'week 1 火'),
    ...bloomAt('2027-03-08', 'week 1 月'),
  ]);
});

describe('with years between the days of care', () => {
  const prepare = havingDone(
    ...['2019-05-02', '2019-11-20', '2023-08-15', '2027-01-05'].map(date => [
      `${date}T08:00`,
      'daily-minute',
    ]),
  );

  test('any month with care is three taps away, and no empty year is offered', async () => {
    await openRecords({ prepare });
    await press('2027年3月 年と月を えらぶ');
    expect(labels(/^\d+年$/)).toEqual(['2019年', '2023年', '2027年']);
    await press('2019年');
    expect(
      screen
        .getAllByRole('button', { name: /^\d+月$/, disabled: false })
        .map(wordsIn),
    ).toEqual(['5月', '11月']);
    await press('5月');
    expect(flowers()).toEqual(['5月2日 ケア 1回']);
    expect(labels(/^\d+年$/)).toEqual([]);
  });

  test('the arrows pass over empty months', async () => {
    const { phone } = await openRecords({ prepare });
    for (const arrow of ['前の月', '前の月', 'つぎの月', 'つぎの月']) {
      await press(arrow);
    }
    expect(phone.announced.filter(text => /年/.test(text)).slice(-4)).toEqual([
      '2027年1月',
      '2023年8月',
      '2027年1月',
      '2027年3月',
    ]);
  });

  test('opening asks for no month but this one', async () => {
    const { device } = await renderApp({ prepare });
    const exists = jest.spyOn(device.storage, 'exists');
    await press('きろく');
    expect(exists.mock.calls).toEqual([['sessions-2027-03']]);
  });
});

test('the latest day, or the one tapped, lists its own sessions alone', async () => {
  await openRecords();
  expect(words()).toContain(
    [
      '3月9日 もも',
      '08:10今日の1分+10 XP',
      `13:20${routineById('neck-desk').title}+10 XP`,
      '18:45目線チャレンジ+5 XP',
      'この月のケア',
    ].join(''),
  );
  await press(/^3月8日/);
  expect(words()).toContain(
    '3月8日 なのはな10:15じっくり2分+20 XPこの月のケア',
  );
  expect(isDrawn(flowerShapes(flowerOn('2027-03-08').id))).toBe(true);
});

test('today is ringed, and the chosen day is tinted', async () => {
  await openRecords();
  await press(/^3月8日/);
  const calendar = screen.UNSAFE_getByType(FlowerCalendar);
  expect(styled('border-leaf-bright', calendar).map(wordsIn)).toEqual(['10']);
  expect(styled('bg-leaf-tint', calendar).map(wordsIn)).toEqual(['8']);
});

test("the month's care is shared out by area, in words and in a bar", async () => {
  await openRecords();
  const segments = screen.UNSAFE_root.findAll(
    ({ type, props: { style } }) =>
      type === 'View' && style?.flex && style.backgroundColor,
  );
  expect(words()).toMatch(/この月のケア1分・2分 3回首 1回目線 1回これまでの/);
  expect(segments.map(({ props }) => props.style.flex)).toEqual([3, 1, 1]);
  expect(words()).not.toContain(EMPTY);
});

test('a month without care says how flowers come', async () => {
  await openRecords({});
  expect(words()).toContain(EMPTY);
  expect(flowers()).toEqual([]);
});

test('a routine that the content no longer has still counts', async () => {
  const [session] = life({ days: 1 }).sessions;
  await openRecords({
    records: { sessions: [{ ...session, routineId: 'gone' }] },
  });
  expect(words()).toContain('09:00ケア+10 XPこの月のケアそのほか 1回');
});

test('a month whose file will not open says so, and does not look empty', async () => {
  const { storage } = await openRecords();
  storage.lock(Object.keys(storage.files).find(name => /2027-02$/.test(name)));
  await press('前の月');
  expect(words()).toContain('この月の 記録を 読みこめませんでした');
  expect(words()).not.toContain(EMPTY);
});
