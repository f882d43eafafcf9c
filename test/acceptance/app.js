import { test as base, expect } from '@playwright/test';
import { liveThrough } from '../../dev/samples';
import { asShown } from '../support/lineMarks';

const NOW = {
  epochMs: Date.parse('2027-03-10T09:00+09:00'),
  utcOffsetMin: 540,
};

const FRAME_MS = 16;
const HOLD_MS = 350;

export const life = options => liveThrough(NOW, options);

/** Drives the preview as a user would. Time moves only when a test says so. */
const driverOf = page => {
  const control = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true });
  const phone = (member, ...args) =>
    page.evaluate(
      ([key, values]) =>
        typeof window.phone[key] === 'function'
          ? window.phone[key](...values)
          : window.phone[key],
      [member, args],
    );
  const restart = async () => {
    await page.goto('/');
    await page.getByRole('button').first().waitFor();
  };
  /** Waits, as a user would, if the view has only just changed. */
  const settle = async () => {
    while (!(await page.evaluate(() => window.takesTaps()))) {
      await page.clock.fastForward(FRAME_MS);
      await page.clock.fastForward(HOLD_MS);
    }
  };

  return {
    control,
    phone,
    restart,
    settle,
    open: async (records = {}) => {
      await phone('load', {
        ...records,
        settings: { safetyAcknowledged: true, ...records.settings },
      });
      await restart();
    },
    press: async (name, role) => {
      await control(name, role).waitFor();
      await settle();
      await control(name, role).click();
    },
    pass: async seconds => {
      for (let half = 0; half < seconds * 2; half++) {
        await page.clock.fastForward(500);
      }
    },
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
    reads: label => expect(control(label, 'group')).toBeVisible(),
  };
};

export const test = base.extend({
  app: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    await page.clock.install({ time: NOW.epochMs - 60_000 });
    await page.clock.pauseAt(NOW.epochMs);
    const app = driverOf(page);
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
