import { act } from '@testing-library/react-native';
import { WIDGET_LINK } from '../../src/constants/links';
import { pass, press, renderApp, words } from '../support/renderApp';

const LEAD_IN = 'まもなく はじまります';
const AWAY = { progress: { lastCareDate: '2027-03-05', currentStreak: 4 } };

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
  await act(async () => phone.tapWidget());
  expect(words()).toContain('のこり 1:58');
  await press('やめる');
  await press('ホームへもどる');
  expect(words()).toContain('れんぞく');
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
