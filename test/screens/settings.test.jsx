import { screen } from '@testing-library/react-native';
import { press, renderApp, words } from '../support/renderApp';
import { failWrites } from '../support/testPhone';

const openSettings = async settings => {
  const app = await renderApp({
    records: {
      progress: { xp: 80 },
      settings: { remindersOn: true, ...settings },
    },
  });
  await press('設定');
  return app;
};

const pick = async (edge, hour, minute) => {
  await press(new RegExp(`^${edge}`));
  await press(`${hour}時`, 'radio');
  await press(`${minute}分`, 'radio');
  await press('きめる');
};

test('an invalid window is explained and unsaved until the other end mends it', async () => {
  const { stored, phone } = await openSettings();
  await pick('はじまり', 19, 0);
  expect(words()).toContain('おわりは はじまりより あと');
  await pick('おわり', 19, 45);
  expect(words()).toContain('1時間以上');
  expect([stored().settings.windowStart, phone.reminders]).toEqual([
    '09:00',
    ['13:30'],
  ]);
  await pick('おわり', 20, 0);
  expect([stored().settings.windowStart, phone.reminders]).toEqual([
    '19:00',
    ['19:30'],
  ]);
});

test('the chosen weekdays reach the scheduler, and none at all is refused', async () => {
  const { device } = await openSettings({ reminderWeekdays: [1] });
  await press('月曜日', 'checkbox');
  expect(words()).toContain('曜日を ひとつ以上');
  expect(device.reminders.weekdays).toEqual([1]);
  await press('土曜日', 'checkbox');
  expect(device.reminders.weekdays).toEqual([6]);
});

test('a switch that cannot be saved stays as it was and says so', async () => {
  const { storage } = await openSettings();
  failWrites(storage);
  await press('振動で お知らせ', 'switch');
  expect(screen.getByRole('switch', { name: '振動で お知らせ' })).toBeChecked();
  expect(words()).toContain('保存できませんでした');
});

test('deleting asks first, then returns to the first launch', async () => {
  const { stored } = await openSettings();
  await press('すべてのデータを削除');
  await press('やめておく');
  expect(stored().progress.xp).toBe(80);
  await press('すべてのデータを削除');
  await press('削除する');
  expect(stored().progress.xp).toBe(0);
  expect(words()).toContain('わかりました');
});
