import fs from 'node:fs';
import { expect, life, test } from './app';

const GROWN = {
  ...life({ days: 80, isShopper: true }),
  settings: { remindersOn: true, remindersPerDay: 3 },
};

const openTransfer = async (app, records) => {
  await app.open(records);
  await app.press('設定');
  await app.press('ひきつぎ');
};

const exported = async app => {
  await app.press('記録を書きだす');
  await expect.poll(() => app.phone('sharedFiles')).toHaveLength(1);
  return (await app.phone('sharedFiles'))[0];
};

const pick = async (app, file) => {
  await app.phone('setPickedFile', file);
  await app.press('記録を読みこむ');
};

test('a download, chosen in a file input, moves everything once both sides have been shown', async ({
  app,
  page,
}) => {
  await openTransfer(app, GROWN);
  const sent = await app.phone('records');
  const [download, file] = await Promise.all([
    page.waitForEvent('download'),
    exported(app),
  ]);
  expect(download.suggestedFilename()).toBe('mebukubi-2027-03-10.json');
  expect(fs.readFileSync(await download.path(), 'utf8')).toBe(file.text);

  await openTransfer(app, life({ days: 2, daysAgo: 3 }));
  const own = await app.phone('records');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.press('記録を読みこむ'),
  ]);
  await chooser.setFiles(await download.path());
  await app.reads('いまの記録 レベル 1 ケアした日 2日 前回のケア 2027/3/7');
  await app.reads(
    `ファイルの記録 レベル ${sent.progress.level} ケアした日 80日 前回のケア 2027/3/9`,
  );
  expect(await app.phone('records')).toEqual(own);

  await app.press('この記録にする');
  await app.shows('記録を ひきつぎました。');
  await expect
    .poll(() => app.phone('reminders'))
    .toEqual(['10:30', '13:30', '16:30']);
  expect(await app.phone('widget')).toMatchObject({ streak: 80 });
  await app.restart();
  await app.reads('れんぞく 80日');
  expect(await app.phone('records')).toEqual(sent);
});

test('a bad file is explained, a cancel is not, and neither changes anything', async ({
  app,
  page,
}) => {
  await openTransfer(app, life({ days: 2 }));
  const { name, text } = await exported(app);
  await openTransfer(app, life({ days: 9 }));
  const own = await app.phone('records');

  for (const [file, cause] of [
    [{ text: text.slice(0, -9) }, '途中までしか'],
    [{ text: text.replace('"version":', '"version":9') }, 'アプリを 最新に'],
    [{ text: '{"habits":[]}' }, 'ファイルでは ないようです'],
    [{ text: text.replace('"level":', '"level":99') }, 'こわれています'],
    [{ text, size: 21e6 }, '20MB'],
  ]) {
    await pick(app, { name, ...file });
    await expect
      .poll(async () => (await app.phone('announced')).at(-1))
      .toContain(cause);
    await expect(page.getByRole('alert')).toBeVisible();
  }
  await pick(app, null);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await pick(app, { name, text });
  await app.shows('育っています。');
  await app.press('やめておく');
  await app.lacks('この記録にする');
  expect(await app.phone('records')).toEqual(own);
});

test('a file opens from the load-error screen, with ids that this release lacks', async ({
  app,
  page,
}) => {
  await openTransfer(app, life({ days: 3 }));
  const file = JSON.parse((await exported(app)).text);
  const { records, sessions } = file;
  sessions.forEach(session => (session.routineId = 'gone'));
  records.outfit = { color: 'gone', scarf: 'sakura', glasses: 'gone' };
  records.earnedBadges.gone = [0, 0];
  records.tallies.recentRoutines = records.settings.restedMoves = ['gone'];
  for (const kind of ['visitor', 'flower', 'microSeason']) {
    records.finds[kind].gone = ['2999-12-31'];
  }
  await page.evaluate(() =>
    Object.keys(localStorage).forEach(key => (localStorage[key] = 'damaged')),
  );
  await app.restart();

  await pick(app, { name: 'renamed.txt', text: JSON.stringify(file) });
  await app.reads('いまの記録 読みこめません');
  await app.press('この記録にする');
  await app.reads('れんぞく 3日');
  for (const name of [
    'きろく',
    'ずかん',
    'バッジ',
    'きせかえ',
    'ケアをえらぶ',
    '設定',
  ]) {
    await app.press(name);
    await app.press('もどる');
  }
  expect((await app.phone('records')).sessions).toEqual(sessions);
});

test('a slow import shows its progress, and can be stopped', async ({
  app,
  page,
}) => {
  await openTransfer(app, life({ days: 700 }));
  const file = await exported(app);
  await openTransfer(app, life({ days: 2 }));
  const own = await app.phone('records');
  await pick(app, file);
  await page.evaluate(() => {
    let ms = 0;
    performance.now = () => (ms += 1000);
  });

  await app.press('この記録にする');
  const bar = page.getByRole('progressbar');
  await expect(bar).toHaveAttribute('aria-valuenow', /\d/);
  await app.press('やめておく');
  await app.pass(3);
  await expect(bar).toHaveCount(0);
  expect(await app.phone('records')).toEqual(own);
});
