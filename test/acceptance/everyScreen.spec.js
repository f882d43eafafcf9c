import axe from 'axe-core';
import { JOINER, phrasesOf } from '../../src/utils/phrases';
import { expect, test } from './app';
import { tour } from './tour';

test('11. every feature works with the network cut, and asks nothing of it', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const ownFile = new RegExp(`^${baseURL}/(app\\.js|\\w+\\.css|fonts/.*)?$`);
  const requests = [];
  await context.setOffline(true);
  // The page's own files stand for the installed app, and come from disk.
  await context.route(ownFile, route =>
    route.fulfill({
      path: `dev/dist/${
        route.request().url().match(ownFile)[1] ?? 'index.html'
      }`,
    }),
  );
  context.on('request', request => requests.push(request.url()));
  page.on('websocket', socket => requests.push(socket.url()));

  await tour(app, page, () => {});
  expect(requests.filter(url => !ownFile.test(url))).toEqual([]);
});

/** Runs in the page. axe would take an unseen joiner for a letter that a label lacks. */
const audit = joiner => {
  for (const { firstChild } of document.querySelectorAll(
    '[dir=auto]:not(:empty)',
  )) {
    firstChild.data = firstChild.data.replaceAll(joiner, '');
  }
  return window.axe.run();
};

for (const colorScheme of ['light', 'dark']) {
  test(`axe-core finds nothing on any screen in ${colorScheme}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await tour(app, page, async name => {
      await page.clock.resume();
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(audit, JOINER);
      expect
        .soft(
          violations.map(({ id, nodes }) => [id, nodes[0].html]),
          name,
        )
        .toEqual([]);
    });
  });
}

/** Runs in the page: text that is cut off or spills, and controls too small to tap. */
const layoutFaults = () => {
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(element =>
      element.checkVisibility(),
    );
  const spills = text => {
    const own = text.getBoundingClientRect();
    for (
      let parent = text.parentElement;
      parent;
      parent = parent.parentElement
    ) {
      const outer = parent.getBoundingClientRect();
      if (own.left < outer.left - 1 || own.right > outer.right + 1) {
        return true;
      }
      const { overflowY } = getComputedStyle(parent);
      if (overflowY !== 'visible') {
        return (
          overflowY === 'hidden' &&
          (own.top < outer.top - 1 || own.bottom > outer.bottom + 1)
        );
      }
    }
  };
  const isSmall = control =>
    control.offsetHeight < 44 || control.offsetWidth < 44;
  return [
    ...shown('[dir=auto]')
      .filter(spills)
      .map(text => `spills: ${text.textContent}`),
    ...shown('[role=button], [aria-checked]')
      .filter(isSmall)
      .map(control => `small: ${control.ariaLabel}`),
  ];
};

const laidOut = () =>
  new Promise(resolve =>
    new ResizeObserver(() => resolve()).observe(document.body),
  );

/** Runs in the page: each text, as the lines that it was really set in. */
const linesOfTexts = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter(text => text.checkVisibility())
    .map(({ firstChild, textContent }) => {
      const range = document.createRange();
      const lines = [];
      let lineTop = -Infinity;
      for (const { 0: letter, index } of textContent.matchAll(
        /[^\s\p{Cf}]\s*/gu,
      )) {
        range.setStart(firstChild, index);
        range.setEnd(firstChild, index + 1);
        const { top, height } = range.getBoundingClientRect();
        lines.push(top > lineTop + height / 2 ? letter : lines.pop() + letter);
        lineTop = top;
      }
      return lines;
    });

const endsOf = pieces =>
  pieces.map((_, index) => pieces.slice(0, index + 1).join('').length);

const breaksAWord = lines => {
  const text = lines.join('');
  if (!/[ぁ-龥]/.test(text)) {
    return false;
  }
  const allowed = endsOf(phrasesOf(text));
  return endsOf(lines).some(end => !allowed.includes(end));
};

for (const [width, height, scale] of [
  [320, 568, 1],
  [320, 568, 2],
  [390, 844, 1],
  [430, 932, 2],
]) {
  test(`every screen holds at ${width}×${height} with ${
    scale * 100
  } % text`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await tour(app, page, async name => {
      await app.phone('setTextScale', scale);
      const brokenWords = async () => {
        await page.evaluate(laidOut);
        await page.clock.fastForward(1);
        return (await page.evaluate(linesOfTexts))
          .filter(breaksAWord)
          .map(lines => lines.join('|'));
      };
      await expect
        .configure({ soft: true })
        .poll(brokenWords, name)
        .toEqual([]);
      expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
    });
  });
}

test('Home, Player and Result need no scrolling at 360×640', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await tour(app, page, async name => {
    if (/Home|welcome|Player|Result/.test(name)) {
      const hidden = await page
        .locator('div[tabindex="0"]:visible')
        .first()
        .evaluate(view => view.scrollHeight - view.clientHeight);
      expect.soft(hidden, name).toBe(0);
    }
  });
});
