import { steps } from '../../src/content/routines';
import { expect, test } from './app';

test('seven days give seven different minutes, with 18 or more moves among them', async ({
  app,
  page,
}) => {
  const week = [];
  await app.open();
  for (let day = 11; day < 18; day++) {
    await page.clock.setSystemTime(`2027-03-${day}T09:00+09:00`);
    await app.restart();
    await (day % 2 ? app.press('今日の1分') : app.phone('tapWidget'));
    await app.pass(63);
    await app.reads('XP +10');
    await app.reads('コイン +5');
    const announced = (await app.phone('announced')).join();
    week.push(
      steps
        .filter(({ cue }) => announced.includes(cue))
        .map(step => step.animationKey),
    );
  }
  expect(new Set(week.map(String)).size).toBe(7);
  expect(new Set(week.flat()).size).toBeGreaterThanOrEqual(18);
});

test('a minute with a rested move takes 60 s, pulses as usual and pays 10 XP', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime('2027-03-15T09:00+09:00');
  await app.open();
  await app.reads('今日は 首すじの日');
  await app.press('今日の1分');
  await app.pass(8);
  await app.shows('そのまま');
  await app.press('この動きは お休み');
  await app.shows('しずかに 息をする');
  await app.pass(16);
  await app.reads('4ステップ中 2番目');
  await app.shows('しずかに 息をする');
  await app.pass(38.5);
  expect(await app.phone('pulses')).toBe(3);
  await app.pass(0.5);
  await app.reads('XP +10');
  expect(await app.phone('pulses')).toBe(4);

  await app.restart();
  await app.press('じっくり2分');
  await app.shows('しずかに 息をする');
  await app.press('もとの動きに もどす');
  await app.shows('頭を 右へ そっとたおす');
});
