import { isDeepStrictEqual } from 'node:util';
import { expect, test } from './app';
import { rewindable } from './rewind';
import { tour } from './tour';

const GAP_MS = 120;
const STOP = 'やめる';
const BACK = 'もどる';

// Besides chips and switches, these count every tap while they stay in place.
const REPEATABLE = Object.values({
  months: /^(前|つぎ)の月$/,
  mebumaru: /^めぶまると おはなし$/,
  visitors: /に あいさつ$/,
  ownedItems: /(つけて|もって)います$/,
});

// The libraries' rows are all alike, so one stands for the rest.
const kindOf = ({ title, label }) =>
  title === 'ライセンス' && label !== BACK ? title : `${title} ${label}`;

/** Runs in the page. It saves time, and changes no layout and no tap's target. */
const stopPainting = () => {
  document.body.style.opacity = 0;
};

/** Runs in the page. Numbers the controls on offer, and gives their names. */
const numberControls = async () => {
  await window.scheduler.postTask(() => {}, { priority: 'background' });
  const dialog = document.querySelector('[aria-modal]');
  const shown = selector =>
    [...(dialog ?? document).querySelectorAll(selector)].filter(
      element => element.checkVisibility() && !element.ariaDisabled,
    );
  // Backwards, so that もどる, after which the way must be retraced, is last.
  window.controls = shown(
    '[role=button], [aria-checked], [data-testid=backdrop]',
  ).reverse();
  return window.controls.map(({ ariaLabel }) => ({
    title: shown('[role=heading]')[0]?.textContent,
    label: ariaLabel ?? 'backdrop',
  }));
};

/** Runs in the page. Where to tap a control, or null if it is out of reach. */
const spotOf = number => {
  const control = window.controls[number];
  control.scrollIntoView({ block: 'nearest' });
  const { x, y, width, height } = control.getBoundingClientRect();
  // A backdrop is tapped above the dialog, where it covers もどる.
  const spot = control.ariaLabel ? [x + width / 2, y + height / 2] : [42, 10];
  const isOnTop = control.contains(document.elementFromPoint(...spot));
  return isOnTop && !control.ariaDisabled ? spot : null;
};

/** Runs in the page. What is shown and stored, once React has nothing left to do. */
const outcome = async () => {
  await window.scheduler.postTask(() => {}, { priority: 'background' });
  return {
    words: document.body.innerText,
    chosen: [...document.querySelectorAll('[aria-checked=true]')].map(
      ({ ariaLabel }) => ariaLabel,
    ),
    stored: JSON.stringify(localStorage),
  };
};

/** Runs in the page. The control that a second tap would land on. */
const underFinger = ([number, spot]) => {
  const control = document.elementFromPoint(...spot).closest('[aria-label]');
  return {
    label: control?.ariaLabel,
    isChoice: Boolean(control?.ariaChecked),
    hasStayed: control === window.controls[number],
  };
};

const isExempt = ({ label, isChoice, hasStayed }) =>
  label === STOP ||
  (hasStayed && (isChoice || REPEATABLE.some(kind => kind.test(label))));

for (const [width, height] of [
  [390, 844],
  [360, 640],
]) {
  test(`a double tap on any control does what one tap does, at ${width}×${height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const { driver, rewind } = await rewindable(app, page);
    const tried = new Set();
    const slips = [];

    const stepBack = () =>
      page
        .locator(`[aria-label=${BACK}], [aria-label=やめておく]`)
        .evaluateAll(exits => exits.at(-1)?.click());
    const startOver = () => rewind().then(() => page.evaluate(numberControls));

    /** Brings a control back within reach, by the cheapest way that does. */
    const reach = async number => {
      for (const way of [() => {}, stepBack, startOver]) {
        await way();
        await app.settle();
        const spot = await page.evaluate(spotOf, number);
        if (spot) {
          return spot;
        }
      }
      throw new Error(`Control ${number} is out of reach.`);
    };

    // The clock stands still across the second tap, so any change is its doing.
    const actsTwice = async number => {
      const spot = await reach(number);
      await page.mouse.click(...spot);
      await page.clock.fastForward(GAP_MS);
      const single = await page.evaluate(outcome);
      const target = await page.evaluate(underFinger, [number, spot]);
      await page.mouse.click(...spot);
      const double = await page.evaluate(outcome);
      return !isExempt(target) && !isDeepStrictEqual(single, double);
    };

    await tour(driver, page, async name => {
      await page.evaluate(stopPainting);
      const controls = await page.evaluate(numberControls);
      let hasStrayed = false;
      for (const [number, control] of controls.entries()) {
        const { label } = control;
        // Two screens can share a title, so each one's way back is tried.
        if (label === BACK || !tried.has(kindOf(control))) {
          tried.add(kindOf(control));
          hasStrayed = true;
          if (await actsTwice(number)) {
            slips.push(`${name}: ${label}`);
          }
        }
      }
      expect(controls, name).not.toEqual([]);
      if (hasStrayed) {
        await rewind();
      }
    });
    expect(slips).toEqual([]);
  });
}
