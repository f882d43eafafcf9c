import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { liveThrough } from '../../dev/samples';
import {
  pass,
  press,
  pressAtOnce,
  renderApp,
  settle,
  words,
} from '../support/renderApp';
import { failWrites, momentOf } from '../support/testPhone';

const HOME = 'れんぞく';
const WARNING = 'すぐにやめてください';

// A frame takes 0.1 s here, and the 0.35 s count from the first one.
const HELD_SEC = 0.45;

const button = name => screen.getByRole('button', { name });

test('a new screen looks ready, and takes a tap after 350 ms on show', async () => {
  await renderApp();
  await press('設定');
  await pass(HELD_SEC - 0.01);
  await pressAtOnce('もどる');
  expect(button('もどる')).toBeEnabled();
  await pass(0.01);
  await pressAtOnce('もどる');
  expect(words()).toContain(HOME);
});

test('time in which the app is too busy to draw does not count', async () => {
  await renderApp();
  await press('設定');
  jest.setSystemTime(Date.now() + 2000);
  await pressAtOnce('もどる');
  expect(words()).not.toContain(HOME);
});

test('a dialog that the phone shows late gets its whole 350 ms, from Back and the backdrop too', async () => {
  await renderApp();
  await press('今日の1分');
  await press('やめる');
  await pass(1);
  const dialog = screen.UNSAFE_getByType(Modal);
  fireEvent(dialog, 'show');
  fireEvent(dialog, 'requestClose');
  fireEvent.press(screen.getByTestId('backdrop'));
  await pressAtOnce('つづける');
  expect(words()).toContain(WARNING);
  await pass(HELD_SEC);
  fireEvent.press(screen.getByTestId('backdrop'));
  expect(words()).not.toContain(WARNING);
});

test('a tap that begins too early does not count by being held', async () => {
  await renderApp();
  await press('設定');
  fireEvent(button('もどる'), 'pressIn');
  await press('もどる');
  expect(words()).not.toContain(HOME);
  await press('もどる');
  expect(words()).toContain(HOME);
});

test('a second tap that reaches the leaving screen does nothing', async () => {
  await renderApp();
  await press('設定');
  await press('安全のために');
  await settle();
  const back = button('もどる');
  await act(async () => [back, back].forEach(same => fireEvent.press(same)));
  expect(button('ライセンス')).toBeOnTheScreen();
});

test('in a Player that the widget has just opened, only Stop works', async () => {
  const { phone } = await renderApp();
  await settle();
  await act(async () => phone.tapWidget());
  await pressAtOnce('一時停止');
  expect(phone.awake).toBe(true);
  await pressAtOnce('やめる');
  expect(words()).toContain(WARNING);
});

test('a tap meant for the Player neither throws the session away nor closes Result', async () => {
  const { storage } = await renderApp();
  const mend = failWrites(storage);
  await press('今日の1分');
  await pass(63);
  await pressAtOnce('記録せずに もどる');
  mend();
  await press('もういちど ためす');
  await pressAtOnce('おわる');
  expect(words()).toContain('おつかれさま！');
});

test('the tap that crashed a screen does not also dismiss the apology', async () => {
  const { device } = await renderApp();
  device.pitch.subscribe = null;
  await press('目線チャレンジ');
  console.error.mockClear();
  await pressAtOnce('もういちど ためす');
  expect(words()).toContain('画面を ひらけませんでした');
});

test('quick taps on what stays in place all count', async () => {
  const { phone, stored } = await renderApp({
    records: liveThrough(momentOf('2027-03-10T09:00'), {
      days: 2,
      daysAgo: 37,
    }),
  });
  const doubleTap = async (...control) => {
    await press(...control);
    await pressAtOnce(...control);
  };

  await settle();
  phone.announced.length = 0;
  await doubleTap('めぶまると おはなし');
  expect(phone.announced).toHaveLength(2);

  await press('きろく');
  await doubleTap('前の月');
  expect(words()).toContain('2027年1月');
  await press('もどる');

  await press('設定');
  await press('リマインダー', 'switch');
  const { reminderWeekdays } = stored().settings;
  await doubleTap(/^日/);
  expect(stored().settings.reminderWeekdays).toEqual(reminderWeekdays);
});
