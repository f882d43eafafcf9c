const STEPS = ['press', 'pass', 'phone'];
const LAUNCHES = ['open', 'restart'];

/**
 * Gives a driver that remembers the way from the last launch or Home, and
 * `rewind`, which launches again on the records of that time and retraces it.
 */
export const rewindable = async (app, page) => {
  let stored;
  let way;

  const startHere = async () => {
    stored = await page.evaluate(() => ({ ...localStorage }));
    way = [];
  };

  const driver = { ...app };
  for (const name of [...STEPS, ...LAUNCHES]) {
    driver[name] = async (...args) => {
      const answer = await app[name](...args);
      way.push(() => app[name](...args));
      if (
        LAUNCHES.includes(name) ||
        (await page.locator('button[aria-label=ケアをえらぶ]').isVisible())
      ) {
        await startHere();
      }
      return answer;
    };
  }

  const rewind = async () => {
    await page.evaluate(entries => {
      localStorage.clear();
      Object.assign(localStorage, entries);
      return window.relaunch();
    }, stored);
    await page.locator('[role=button]').first().waitFor();
    for (const step of way) {
      await step();
    }
  };

  await startHere();
  return { driver, rewind };
};
