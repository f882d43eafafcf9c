import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { terms } from '../../src/content/data/licences.json';
import { button, dialog, styled, wordsAt, wordsIn } from '../support/finders';
import { pass, press, renderApp, words } from '../support/renderApp';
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
  await press(`${hour}時`);
  await press(`${minute}分`);
  await press('きめる');
};

const chosen = () =>
  screen.getAllByRole('button', { selected: true }).map(wordsIn);

const switchedOn = () =>
  screen.getAllByRole('switch', { checked: true }).map(wordsIn);

test('the plan shows what is saved, and the times follow the count', async () => {
  const { phone } = await openSettings({
    windowStart: '10:00',
    windowEnd: '16:00',
    reminderWeekdays: [1, 4],
  });
  expect(wordsAt('はじまり 10:00')).toBe('はじまり10:00');
  expect(wordsAt('おわり 16:00')).toBe('おわり16:00');
  expect(chosen()).toEqual(['1回', '月', '木']);
  expect(styled('bg-leaf').map(wordsIn)).toEqual(
    expect.arrayContaining(['月', '木']),
  );

  await press('3回');
  expect(chosen()).toEqual(['3回', '月', '木']);
  expect(words()).toContain('お知らせする時刻11:00・13:00・15:00');
  expect(phone.reminders).toEqual(['11:00', '13:00', '15:00']);

  await press('リマインダー', 'switch');
  expect(words()).not.toContain('お知らせする時刻');
  expect(phone.reminders).toEqual([]);
});

test("refused permission leaves reminders off, and offers the phone's settings", async () => {
  const { phone } = await openSettings({ remindersOn: false });
  phone.setPermission('denied');
  await press('リマインダー', 'switch');
  expect(switchedOn()).not.toContain('リマインダー');
  expect(words()).toContain('通知が オフになっています');
  await press('スマホの設定をひらく');
  expect(phone.settingsOpened).toBe(1);
});

test('the time dialog opens on the saved time, and declining keeps it', async () => {
  const { stored } = await openSettings({ windowStart: '10:30' });
  await press(/^はじまり/);
  expect(chosen()).toEqual(expect.arrayContaining(['10時', '30分']));
  await press('8時');
  expect(wordsIn(dialog())).toContain('はじまりの時刻08:30');
  await press('やめておく');
  expect(stored().settings.windowStart).toBe('10:30');
});

test('a window that reaches into the night is clipped, with a note', async () => {
  await openSettings();
  await pick('おわり', 23, 0);
  expect(words()).toContain('09:00〜22:00 に しました');
});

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
  await press('月曜日');
  expect(words()).toContain('曜日を ひとつ以上');
  expect(device.reminders.weekdays).toEqual([1]);
  await press('土曜日');
  expect(device.reminders.weekdays).toEqual([6]);
});

test('an invalid choice holds up none of the others', async () => {
  const { stored } = await openSettings({ reminderWeekdays: [1] });
  await pick('はじまり', 19, 0);
  await press('5回');
  await press('火曜日');
  expect(words()).toContain('おわりは はじまりより あと');
  expect(stored().settings).toMatchObject({
    windowStart: '09:00',
    remindersPerDay: 5,
    reminderWeekdays: [1, 2],
  });

  await press('月曜日');
  await press('火曜日');
  await pick('おわり', 21, 0);
  expect(stored().settings).toMatchObject({
    windowStart: '19:00',
    reminderWeekdays: [2],
  });
});

test('the time dialog marks the resting hours', async () => {
  await openSettings();
  await press(/^おわり/);
  const resting = '0時1時2時3時4時5時6時22時23時';
  expect(styled('bg-water-tint', dialog()).map(wordsIn).join('')).toBe(resting);
  expect(
    screen
      .getAllByHintText(/お休みの時間/)
      .map(wordsIn)
      .join(''),
  ).toBe(resting);
});

test('reminders that could not be cancelled are reported, with a retry', async () => {
  const { device, phone } = await openSettings();
  jest
    .spyOn(device.reminders, 'cancelAll')
    .mockRejectedValueOnce(new Error('Busy.'));
  await press('リマインダー', 'switch');
  expect(words()).toContain('もういちど おためしください');
  await press('もういちど ためす');
  expect(words()).not.toContain('もういちど');
  expect(phone.reminders).toEqual([]);
});

test('the widget help opens and closes', async () => {
  await openSettings();
  await press('ウィジェットの おきかた');
  expect(wordsIn(dialog())).toContain('1ホーム画面の 空きを 長おし');
  await press('とじる');
  expect(words()).not.toContain('長おし');
});

test('the vibration switch moves its knob, and is saved', async () => {
  const { stored } = await openSettings();
  const row = screen.getByRole('switch', { name: '振動で お知らせ' });
  expect(styled('items-end', row)).toHaveLength(1);
  await press('振動で お知らせ', 'switch');
  expect(styled('items-start', row)).toHaveLength(1);
  expect(switchedOn()).toEqual(['リマインダー', 'ケアのあとは お休み']);
  expect(stored().settings.hapticsOn).toBe(false);
});

test('a switch that cannot be saved stays as it was and says so', async () => {
  const { storage } = await openSettings();
  failWrites(storage);
  await press('振動で お知らせ', 'switch');
  expect(screen.getByRole('switch', { name: '振動で お知らせ' })).toBeChecked();
  expect(words()).toContain('保存できませんでした');
});

test('deleting asks first, says that it is at work, then returns to the first launch', async () => {
  const { stored } = await openSettings();
  await press('すべてのデータを削除');
  await press('やめておく');
  expect(stored().progress.xp).toBe(80);
  await press('すべてのデータを削除');
  await press('削除する');
  expect(wordsIn(dialog())).toContain('削除しています');
  await pass(0.01);
  expect(stored().progress.xp).toBe(0);
  expect(words()).toContain('わかりました');
});

test('a deletion that fails says so, and can be tried again', async () => {
  const { storage } = await openSettings();
  await press('すべてのデータを削除');
  expect(wordsIn(dialog())).toContain('もとには もどせません');
  failWrites(storage);
  await press('削除する');
  await pass(0.01);
  expect(wordsIn(dialog())).toContain('削除できませんでした');
  expect(button('削除する')).toBeEnabled();
});

test("the version is shown, and a library's full terms open and close", async () => {
  await openSettings();
  expect(wordsAt(`バージョン ${version}`)).toBe(`バージョン${version}`);
  await press('ライセンス');
  expect(wordsAt('@babel/runtime MIT')).toBe('@babel/runtimeMIT');
  await press('@babel/runtime MIT');
  expect(wordsIn(dialog())).toBe(
    `@babel/runtimeCopyright (c) 2014-present Sebastian McKenzie and other contributors${terms.MIT.join(
      '',
    )}とじる`,
  );
  await press('とじる');
  expect(words()).not.toContain('Permission is hereby granted');
});
