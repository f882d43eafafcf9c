import { expect, life, test } from './app';

/** Runs in the page: the size of each text on show. */
const sizesOfTexts = () =>
  Object.fromEntries(
    [...document.querySelectorAll('[dir=auto]')]
      .filter(text => text.checkVisibility())
      .map(text => [
        `${text.role} ${text.textContent}`,
        parseFloat(getComputedStyle(text).fontSize),
      ]),
  );

for (const screen of ['きろく', '今日の1分']) {
  test(`no larger text size makes anything in ${screen} smaller`, async ({
    app,
    page,
  }) => {
    await app.open(life({ days: 3 }));
    await app.press(screen);
    await app.pass(8);
    const normal = await page.evaluate(sizesOfTexts);
    for (const scale of [1.15, 1.25, 1.5, 1.8, 2]) {
      await app.phone('setTextScale', scale);
      const sizes = await page.evaluate(sizesOfTexts);
      expect(sizes).not.toEqual(normal);
      const shrunk = Object.keys(sizes).filter(
        text => sizes[text] < normal[text],
      );
      expect(shrunk, `at ${scale}`).toEqual([]);
    }
  });
}
