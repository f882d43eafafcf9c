import { act, fireEvent, screen } from '@testing-library/react-native';
import { WIDGET_LINK } from '../../src/constants/links';
import { common } from '../../src/constants/wording/common';
import {
  comeBackAt,
  pass,
  press,
  renderApp,
  words,
} from '../support/renderApp';
import { failWrites } from '../support/testPhone';

const LEAD_IN = 'まもなく はじまります';
const STOPPED = 'むりせず 休みましょう';
const AWAY = { progress: { lastCareDate: '2027-03-05', currentStreak: 4 } };

const tap = phone => act(async () => phone.tapWidget());

const openChallenge = async degrees => {
  const app = await renderApp({
    prepare: ({ phone }) => phone.setPitch(degrees),
  });
  await press(/^目線チャレンジ/);
  await pass(4);
  return app;
};

test('the link waits for the safety notice', async () => {
  await renderApp({ records: null, launchLink: WIDGET_LINK });
  expect(words()).toContain('医療機器ではなく');
  await press('わかりました');
  expect(words()).toContain(LEAD_IN);
});

test('a launch that begins inactive starts playing once active', async () => {
  const { phone } = await renderApp({
    launchLink: WIDGET_LINK,
    prepare: test => test.phone.setAppState('inactive'),
  });
  await pass(5);
  await act(async () => phone.setAppState('active'));
  await pass(4);
  expect(words()).toContain('のこり 0:59');
});

test('a tap during a session leaves it as it is, and is not kept for later', async () => {
  const { phone } = await renderApp();
  await press('じっくり2分');
  await pass(5);
  await tap(phone);
  expect(words()).toContain('のこり 1:58');
  await press('やめる');
  await press('ホームへもどる');
  expect(words()).toContain('れんぞく');
});

test.each(['open', 'dismissed'])(
  'a tap replaces a stopped session whose dialog is %s',
  async dialog => {
    const { phone } = await renderApp();
    await press('じっくり2分');
    await pass(5);
    await press('やめる');
    if (dialog === 'dismissed') {
      fireEvent(
        screen.getByRole('button', { name: 'つづける' }),
        'accessibilityEscape',
      );
      expect(words()).not.toContain(STOPPED);
    }
    await tap(phone);
    expect(words()).toContain(LEAD_IN);
    expect(words()).not.toContain(STOPPED);
  },
);

test.each([
  ['2027-03-10T09:09:59', 'のこり 1:58'],
  ['2027-03-10T09:10:01', LEAD_IN],
  ['2027-03-09T09:00', LEAD_IN],
])(
  'a session is left on 10 March at 09:00: a tap at %s shows %s',
  async (wall, shown) => {
    const app = await renderApp();
    await press('じっくり2分');
    await pass(5);
    await comeBackAt(app, wall);
    await tap(app.phone);
    expect(words()).toContain(shown);
  },
);

test.each([
  [0, LEAD_IN],
  [null, LEAD_IN],
  [85, 'いいかんじ！'],
])(
  'with the challenge reading %s degrees, a tap shows %s',
  async (degrees, shown) => {
    const { phone } = await openChallenge(degrees);
    await tap(phone);
    expect(words()).toContain(shown);
  },
);

test('a tap gives way to the practice timer only until it has finished', async () => {
  const { phone } = await openChallenge(null);
  await press('タイマーをはじめる');
  await pass(2);
  await tap(phone);
  await pass(14);
  expect(words()).toContain('15秒 たちました');
  await tap(phone);
  expect(words()).toContain(LEAD_IN);
});

test('a tap never costs a finished session that is waiting to be saved', async () => {
  const { phone, storage, setClock, stored } = await openChallenge(85);
  const mend = failWrites(storage);
  await pass(13);
  mend();
  setClock('2027-03-12T09:00');
  await tap(phone);
  await press(common.retry);
  expect(stored().progress.lastCareDate).toBe('2027-03-10');
});

test('an unknown link opens Home', async () => {
  const { phone } = await renderApp();
  await press('設定');
  await act(async () => phone.openLink('mebukubi://elsewhere'));
  expect(words()).toContain('れんぞく');
});

test.each(['closed', 'running'])(
  'someone who returns through the widget to a %s app is welcomed on Result',
  async app => {
    const { phone } = await renderApp({
      records: AWAY,
      launchLink: app === 'closed' && WIDGET_LINK,
    });
    await act(async () => app === 'running' && phone.tapWidget());
    await pass(63);
    expect(words()).toContain('おかえりなさい');
    await press('おわる');
    expect(words()).not.toContain('おかえりなさい');
  },
);
