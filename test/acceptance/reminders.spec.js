import { doDailyMinute, expect, life, test } from './app';

const upcoming = (app, days) =>
  expect.poll(() => app.phone('upcomingReminders', days));

const finishMinute = async app => {
  await doDailyMinute(app);
  await app.press('おわる');
};

test("care quiets the day's reminder, unless that is switched off", async ({
  app,
}) => {
  await app.open(life({ days: 2 }));
  await app.press('設定');
  await app.press('リマインダー', 'switch');
  await upcoming(app, 2).toEqual(['2027-03-10 13:30', '2027-03-11 13:30']);
  await app.press('もどる');
  await finishMinute(app);
  await upcoming(app, 2).toEqual(['2027-03-11 13:30']);

  await app.restart();
  await upcoming(app, 29).toHaveLength(28);
  await app.press('設定');
  await app.press('ケアのあとは お休み', 'switch');
  await upcoming(app, 1).toEqual(['2027-03-10 13:30']);
});

test('a tap on a reminder starts 今日の1分, which quiets the next hour of five', async ({
  app,
}) => {
  await app.open({ settings: { remindersOn: true, remindersPerDay: 5 } });
  await upcoming(app, 1).toContain('2027-03-10 09:54');
  await app.press('きろく');
  await app.phone('tapReminder');
  await app.control('一時停止').waitFor();
  await app.pass(63);
  await app.control('おわる').waitFor();
  await upcoming(app, 1).toEqual(
    ['11:42', '13:30', '15:18', '17:06'].map(time => `2027-03-10 ${time}`),
  );
});

test.describe('the offer after the first Result', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.lacks('ウィジェット');
    await finishMinute(app);
    await app.shows('ウィジェットも おけるよ');
  });

  test('sets reminders if it is taken up', async ({ app }) => {
    await app.press('リマインダーを使う');
    await app.shows('まかせてね');
    await upcoming(app, 2).toEqual(['2027-03-11 13:30']);
  });

  test('leaves them off if the phone says no', async ({ app }) => {
    await app.phone('setPermission', 'denied');
    await app.press('リマインダーを使う');
    await app.shows('設定を のぞいてね');
    await app.press('設定');
    await app.shows('通知が オフになっています');
  });

  test('goes at one tap, for good', async ({ app }) => {
    await app.press('また こんど');
    await app.lacks('ウィジェット');
    await app.restart();
    await app.lacks('ウィジェット');
    await finishMinute(app);
    await app.control('今日の1分').waitFor();
    await app.lacks('ウィジェット');
    await upcoming(app, 7).toEqual([]);
  });
});

test('the note about a withdrawn permission outlasts a restart', async ({
  app,
}) => {
  await app.open({ settings: { remindersOn: true } });
  await app.phone('setPermission', 'denied');
  await app.restart();
  await app.restart();
  await app.press('設定');
  await app.shows('通知が オフになっています');
  await expect(app.control('リマインダー', 'switch')).not.toBeChecked();
});

test('a time being picked outlasts a change of text size', async ({ app }) => {
  await app.open({ settings: { remindersOn: true } });
  await app.press('設定');
  await app.press(/^おわり/);
  await app.press('20時', 'radio');
  await app.phone('setTextScale', 2);
  await app.pass(1);
  await expect(app.control('20時', 'radio')).toBeChecked();
});
