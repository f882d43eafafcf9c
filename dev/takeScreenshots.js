// Makes the README's picture: the preview's own screens, side by side.
require('../scripts/lib/loadSource');
const { chromium } = require('@playwright/test');
const { buildPage } = require('./build');
const { liveThrough } = require('./samples');
const { serve } = require('./serve');
const { launchOptions } = require('../scripts/lib/browser');
const { writeFile } = require('../scripts/lib/files');

const NOW = {
  epochMs: Date.parse('2027-04-12T08:00+09:00'),
  utcOffsetMin: 540,
};

const records = {
  ...liveThrough(NOW, { days: 179 }),
  ownedItems: [{ itemId: 'coral', equipped: true }, { itemId: 'stripes' }],
};

const shootScreens = async (page, url) => {
  const shots = [];
  const press = async (name, role = 'button') => {
    await page.waitForFunction(() => window.takesTaps());
    await page.getByRole(role, { name, exact: true }).click();
  };
  const shootAfter = async seconds => {
    for (let second = 0; second < seconds; second++) {
      await page.clock.fastForward(1000);
    }
    await page.waitForTimeout(600);
    shots.push(await page.screenshot());
  };

  await page.clock.install({ time: NOW.epochMs });
  await page.goto(url);
  await page.evaluate(plain => window.phone.load(plain), records);
  await page.reload();
  await shootAfter(1);
  await press('今日の1分');
  await shootAfter(13);
  await shootAfter(54);
  await press('おわる');
  await page.emulateMedia({ colorScheme: 'dark' });
  await press('きせかえ');
  await press('マフラー', 'radio');
  await shootAfter(0);
  return shots;
};

const run = async () => {
  const { server, url } = await serve(await buildPage());
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({
    viewport: { width: 390, height: 780 },
    deviceScaleFactor: 1.5,
    timezoneId: 'Asia/Tokyo',
  });
  const images = (await shootScreens(page, url)).map(
    png =>
      `<img width="390" style="border-radius: 28px" src="data:image/png;base64,${png.toString(
        'base64',
      )}">`,
  );
  await page.setContent(
    `<div style="display: flex; gap: 20px; padding: 20px; width: max-content; background: #E9E4DA">${images.join(
      '',
    )}</div>`,
  );
  writeFile('docs/screens.png', await page.locator('div').screenshot());
  await browser.close();
  server.close();
};

run();
