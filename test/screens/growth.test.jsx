import { RESTING } from '../../src/character/motion/stances';
import { figureShapes } from '../../src/character/stills';
import {
  keepsakeAt,
  keepsakes,
  keepsakesUpTo,
} from '../../src/content/keepsakes';
import { bareLandShapes } from '../../src/scenery/land';
import { motifs } from '../../src/scenery/motifs';
import { styled, wordsIn } from '../support/finders';
import {
  isDrawn,
  isSilhouette,
  setScheme,
  skiesDrawn,
} from '../support/pictures';
import { press, renderApp, words } from '../support/renderApp';
import { dressed } from '../support/users';

const STAGES = [0, 1, 2, 3, 4, 5];

const openGrowth = async records => {
  await renderApp({ records });
  await press(/^レベル/);
};

test("the six stages are drawn in the user's colour, with the present one marked and dressed", async () => {
  setScheme('dark');
  await openGrowth(dressed.records);
  const { outfit } = dressed.look;
  const figureAt = stage => [
    ...bareLandShapes(stage, 'dark'),
    ...figureShapes(
      RESTING[stage],
      stage,
      stage === 2 ? outfit : { color: outfit.color },
    ),
  ];
  expect(STAGES.filter(stage => isDrawn(figureAt(stage)))).toEqual(STAGES);
  expect(skiesDrawn()).toEqual(STAGES);
  expect(styled('border-leaf-bright').map(wordsIn)).toEqual(['わかばいまここ']);
  expect(words()).toContain(
    'めばえレベル 1〜ふたばレベル 6〜わかばいまここつぼみレベル 16〜ほころびレベル 21〜まんかいレベル 26〜',
  );
});

test('the keepsakes so far come newest first, after the outline of the next', async () => {
  await openGrowth({ progress: { xp: 330 } });
  const received = keepsakesUpTo(4);
  const names = received.map(({ name }) => name).reverse();
  expect(words()).toMatch(
    new RegExp(`レベル 5 まで あと 170 XP${names.join('')}$`),
  );
  expect(keepsakes.filter(({ motif }) => isDrawn(motifs[motif]))).toEqual(
    received,
  );
  expect(isSilhouette(motifs[keepsakeAt(5).motif])).toBe(true);
});

test('at the top level no keepsake is still to come', async () => {
  await openGrowth({ progress: { xp: 30_000 } });
  expect(words()).toContain('ぜんぶ そろいました');
  expect(words()).not.toContain('つぎの おくりもの');
});
