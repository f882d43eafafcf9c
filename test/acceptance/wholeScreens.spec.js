import { asShown } from '../support/lineMarks';
import { doDailyMinute, expect, life, test } from './app';

/** Runs in the page: the words and pictures that are at least partly in view. */
const thingsInView = () =>
  [...document.querySelectorAll('[dir=auto], svg')]
    .filter(element => element.checkVisibility())
    .filter(element => element.getBoundingClientRect().top < window.innerHeight)
    .map(element => element.textContent || 'picture');

for (const [width, height, scale] of [
  [320, 568, 2],
  [390, 844, 1],
  [448, 1040, 0.8],
]) {
  test(`long grids open whole at ${width}×${height} with ${
    scale * 100
  } % text`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.open({ ...life({ days: 3 }), progress: { xp: 30_000 } });
    await app.phone('setTextScale', scale);
    for (const name of [
      'ケアをえらぶ',
      'きせかえ',
      'バッジ',
      'ずかん',
      /^レベル/,
    ]) {
      // The clock stands still, so a list cannot add to its first render.
      await app.press(name);
      await app.control('もどる').waitFor();
      const first = await page.evaluate(thingsInView);
      await app.pass(3);
      expect(await page.evaluate(thingsInView), `${name}`).toEqual(first);
      await app.press('もどる');
    }
  });
}

test('きせかえ has room for a whole item at 320×568 with 200 % text', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ progress: { coins: 1000 } });
  await app.phone('setTextScale', 2);
  await app.press('きせかえ');
  await app.control(/^さくら/).scrollIntoViewIfNeeded();
  await expect(app.control(/^さくら/)).toBeInViewport({ ratio: 0.99 });
});

test('今日の1分 needs no scrolling at 320×568 with 200 % text', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(life({ days: 3 }));
  await app.phone('setTextScale', 2);
  await expect(app.control('今日の1分')).toBeInViewport({ ratio: 0.99 });
});

test.describe('at 360×640', () => {
  test.use({ viewport: { width: 360, height: 640 } });
  const expectInView = (page, text) =>
    expect(
      page.getByText(asShown(text)).locator('visible=true'),
    ).toBeInViewport({ ratio: 0.99 });

  test('Result holds a level, two badges and every kind of find', async ({
    app,
    page,
  }) => {
    const before = life({ days: 79, daysAgo: 20 });
    await app.open({ ...before, progress: { ...before.progress, xp: 2245 } });
    await doDailyMinute(app);
    for (const text of [
      'レベルアップ！',
      'はじめての花',
      'てんとうむしの 友だち',
      'ぐんぐん たけのこ',
      'かおなじみ',
      '蟄虫啓戸の ころ',
      'つぎの バッジ',
    ]) {
      await expectInView(page, text);
    }
  });

  test('きろく shows the chosen day under a month of six weeks', async ({
    app,
    page,
  }) => {
    await app.open(life({ days: 1, daysAgo: 38 }));
    await app.press('きろく');
    await app.press('前の月');
    await expectInView(page, '1月31日 つばき');
    await expectInView(page, '09:00');
  });
});
