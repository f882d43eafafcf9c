import { act } from '@testing-library/react-native';
import { pass, press, renderApp, words } from '../support/renderApp';

const UNAVAILABLE = 'モーションセンサーを使えません';

test('the hint says which way to move', async () => {
  const { phone } = await renderApp();
  await press('目線チャレンジ');
  for (const [pitch, hint] of [
    [30, '立てて'],
    [85, 'そのまま'],
    [115, 'ねかせて'],
  ]) {
    phone.setPitch(pitch);
    await pass(1);
    expect(phone.announced.at(-1)).toContain(hint);
  }
});

test('the sensor runs only while the screen is in view', async () => {
  const { phone } = await renderApp();
  await press('目線チャレンジ');
  for (const [state, isSensing] of [
    ['background', false],
    ['active', true],
  ]) {
    await act(async () => phone.setAppState(state));
    expect(phone.isSensing).toBe(isSensing);
  }
  await press('もどる');
  expect(phone.isSensing).toBe(false);
});

test('a silent sensor leads to the note', async () => {
  const { device } = await renderApp();
  device.pitch.subscribe = () => () => {};
  await press('目線チャレンジ');
  await pass(3);
  expect(words()).toContain(UNAVAILABLE);
});

test('without a sensor the manual timer runs and records nothing', async () => {
  const { phone, stored } = await renderApp();
  const before = stored();
  phone.setPitch(null);
  await press('目線チャレンジ');
  await pass(1);
  expect(words()).toContain(UNAVAILABLE);
  await press('タイマーをはじめる');
  await pass(15);
  expect(words()).toContain('15秒 たちました');
  expect(stored()).toEqual(before);
});
