import { SETTLE_MS } from '../src/components/ui/tapGuard';

const FRAME_MS = 16;

/** Drives the preview as a user would. A stopped clock moves only when told to. */
export const driverOf = page => {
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
      await page.clock.fastForward(SETTLE_MS);
    }
  };

  return {
    control,
    phone,
    restart,
    settle,
    stopClockAt: async ({ epochMs }) => {
      await page.clock.install({ time: epochMs - 60_000 });
      await page.clock.pauseAt(epochMs);
    },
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
  };
};
