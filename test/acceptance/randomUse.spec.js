import fc from 'fast-check';
import { expect, life, test } from './app';

const ACTIONS = 2000;

// A run that never reached these would have shown little.
const DEEP_CONTROLS = [
  'おわる',
  'こうかんする',
  '画像でシェア',
  'きめる',
  '削除する',
  '前の月',
];

/** Runs in the page. Does one thing, and gives the controls that were on offer. */
const act = ([kind, choice]) => {
  const layer = document.querySelector('[aria-modal]') ?? document;
  const controls = [
    ...layer.querySelectorAll('[role=button], [aria-checked]'),
  ].filter(control => control.checkVisibility() && !control.ariaDisabled);
  // Half the time it prefers the least used, so that it strays far from Home.
  const uses = (window.uses ??= {});
  const usesOf = ({ ariaLabel }) => uses[ariaLabel] ?? 0;
  const pick = choice % (controls.length * 2);
  const control =
    controls[pick] ?? controls.toSorted((a, b) => usesOf(a) - usesOf(b))[0];
  uses[control?.ariaLabel] = usesOf(control ?? {}) + 1;
  const { phone } = window;
  ({
    tap: () => control?.click(),
    doubleTap: () => [control, control].forEach(same => same?.click()),
    back: phone.pressBack,
    link: () =>
      choice % 2 ? phone.tapWidget() : phone.openLink('mebukubi://other'),
    leave: () => phone.setAppState(choice % 2 ? 'background' : 'inactive'),
    wait: () => phone.setPitch([80, 80, 20, null][choice % 4]),
  })[kind]();
  return controls.map(({ ariaLabel }) => ariaLabel);
};

const WEIGHTS = { tap: 66, doubleTap: 8, back: 15, link: 3, leave: 5, wait: 3 };
const KINDS = Object.entries(WEIGHTS).flatMap(([kind, weight]) =>
  Array(weight).fill(kind),
);

test(`${ACTIONS} random actions meet no error and no dead end`, async ({
  app,
  page,
}) => {
  const steps = fc.sample(fc.tuple(fc.constantFrom(...KINDS), fc.nat(9999)), {
    seed: 20270107,
    numRuns: ACTIONS,
    unbiased: true,
  });
  const seen = new Set();
  const unseen = () => DEEP_CONTROLS.filter(label => !seen.has(label));
  const records = life({ days: 60 });
  await app.open(records);

  for (const step of steps) {
    await app.settle();
    const labels = await page.evaluate(act, step);
    labels.forEach(label => seen.add(label));
    expect(labels.join()).toMatch(
      /もどる|やめ|とじる|また こんど|おわる|わかりました|今日の1分/,
    );
    await page.clock.fastForward(300);
    if (step[0] === 'leave') {
      await app.phone('setAppState', 'active');
    } else if (step[0] === 'wait') {
      await app.pass(65);
    }
    // Lists fill at their own pace, so a walk may delete the past that a deep control needs.
    if (labels.includes('わかりました') && unseen().length > 0) {
      await app.open(records);
    }
  }
  expect(unseen()).toEqual([]);
});
