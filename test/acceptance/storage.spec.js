import formatOne from '../store/fixtures/format-1.json';
import { doDailyMinute, expect, test } from './app';

test('what release 1.0.0 left in a browser opens, grows and can be deleted', async ({
  app,
  page,
}) => {
  const keys = () => page.evaluate(() => Object.keys(localStorage).sort());
  await page.evaluate(files => {
    localStorage.clear();
    for (const [name, entries] of Object.entries(files)) {
      for (const [key, value] of Object.entries(entries)) {
        localStorage.setItem(`${name}\\${key}`, value);
      }
    }
  }, formatOne);
  await page.clock.setSystemTime(Date.parse('2027-02-02T09:00+09:00'));
  await app.restart();
  await app.reads('れんぞく 2日');

  await doDailyMinute(app);
  await app.restart();
  await app.reads('れんぞく 3日');
  expect((await app.phone('records')).sessions).toHaveLength(6);
  expect((await keys()).join()).not.toContain('filler');

  await app.press('設定');
  await app.press('すべてのデータを削除');
  await app.press('削除する');
  await app.pass(0.5);
  await app.shows('わかりました');
  expect(await keys()).toEqual(['records-a\\document', 'records-b\\document']);
});
