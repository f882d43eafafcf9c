import { test as base, expect } from '@playwright/test';
import { driverOf } from '../../dev/driver';
import { momentOf } from '../../dev/moments';
import { liveThrough } from '../../dev/samples';
import { asShown } from '../support/lineMarks';

const NOW = momentOf('2027-03-10T09:00');

export const life = options => liveThrough(NOW, options);

const withChecks = (driver, page) => ({
  ...driver,
  /** All path data and transforms of the live drawing of めぶまる. */
  figure: () =>
    page
      .locator('svg:visible', { has: page.locator('[fill="#FFB5AB"]') })
      .first()
      .evaluate(head => head.closest('div[aria-hidden]').innerHTML),
  shows: text =>
    expect(
      page.getByText(asShown(text)).locator('visible=true').first(),
    ).toBeVisible(),
  lacks: text =>
    expect(page.getByText(asShown(text)).locator('visible=true')).toHaveCount(
      0,
    ),
  reads: label => expect(driver.control(label, 'group')).toBeVisible(),
});

export const test = base.extend({
  app: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    const app = withChecks(driverOf(page), page);
    await app.stopClockAt(NOW);
    await app.restart();
    await run(app);
    expect(errors).toEqual([]);
  },
});

export const pickTime = async (app, edge, hour, minute) => {
  await app.press(new RegExp(`^${edge}`));
  await app.press(`${hour}時`, 'radio');
  await app.press(`${minute}分`, 'radio');
  await app.press('きめる');
};

export const doDailyMinute = async app => {
  await app.press('今日の1分');
  await app.pass(63);
};

export { expect };

/** Lets time pass until the share sheet has been handed a picture. */
export const sharedImage = async app => {
  await expect
    .poll(() => app.pass(0.5).then(() => app.phone('shared')))
    .toHaveLength(1);
  const [dataUrl] = await app.phone('shared');
  return Buffer.from(dataUrl.replace('data:image/png;base64,', ''), 'base64');
};
