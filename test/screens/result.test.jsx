import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { cheers } from '../../src/character/motion/cheers';
import { badgeById, badges } from '../../src/content/badges';
import { contentOf } from '../../src/content/finds';
import { keepsakeAt } from '../../src/content/keepsakes';
import { dailyRoutineOn } from '../../src/content/routines';
import { NO_PATH } from '../../src/drawing/paths';
import { HOLD_SEC } from '../../src/rules/eyeLevel';
import { flowerOn, microSeasonOn } from '../../src/rules/finds/almanac';
import { LEAD_IN_MS } from '../../src/rules/playback';
import { confettiLayers } from '../../src/scenery/burst';
import { findStill } from '../../src/scenery/finds';
import { bloomShapes } from '../../src/scenery/flowers';
import { medalShapes } from '../../src/scenery/medals';
import { motifs } from '../../src/scenery/motifs';
import { selectVisitorToday } from '../../src/store/selectors';
import { labels, wordsAt } from '../support/finders';
import {
  drawn,
  isDrawn,
  looksDrawn,
  scenesDrawn,
  steadyShapes,
} from '../support/pictures';
import { pass, press, renderApp, words } from '../support/renderApp';
import { dressed, havingDone, life } from '../support/users';

const EARLIER_TODAY = '2027-03-10T08:00';
const NO_BADGE_LEFT = {
  earnedBadges: badges.map(({ id }) => ({ badgeId: id })),
};

const finishTheMinute = async options => {
  const app = await renderApp(options);
  await press('今日の1分');
  await pass(LEAD_IN_MS / 1000 + dailyRoutineOn('2027-03-10').durationSec);
  return app;
};

test('the first care of a day shows its gains and its flower, and おわる goes Home', async () => {
  const { phone } = await finishTheMinute({ records: life({ days: 7 }) });
  expect(words()).toBe(
    'その ちょうし！+10XP+5コインなのはな8本めの花あと 6回の ケアで、つぎの バッジおわる',
  );
  expect(labels(/\+/)).toEqual(['XP +10', 'コイン +5']);
  expect(
    isDrawn(
      bloomShapes(flowerOn('2027-03-10').id),
      screen.getByLabelText('なのはな 8本めの花'),
    ),
  ).toBe(true);
  expect(phone.announced.at(-1)).toBe('その ちょうし！');

  await press('おわる');
  expect(wordsAt('コイン 40枚')).toBe('40');
});

test('めぶまる cheers in its outfit, among petals', async () => {
  await finishTheMinute({ records: { ...dressed.records, ...NO_BADGE_LEFT } });
  const petals = () =>
    drawn().filter(
      ({ d, fill }) => fill === confettiLayers[0].fill && d !== NO_PATH,
    ).length;
  const before = petals();
  await pass(2);
  expect(petals()).toBeGreaterThan(before);
  expect(isDrawn(steadyShapes(cheers.hooray, dressed.look))).toBe(true);
  expect(looksDrawn()).toEqual(dressed.asDrawn);
});

test('the next day of care has another praise and another pose', async () => {
  await finishTheMinute({ records: life({ days: 1 }) });
  await pass(2);
  expect(words()).toContain('よく できました！');
  expect(
    Object.keys(cheers).filter(name =>
      isDrawn(steadyShapes(cheers[name], { stage: 0 })),
    ),
  ).toEqual(['fistUp']);
  expect(words()).toContain('きせかえの「さくら」と こうかんできます');
});

describe('on a day with a level, a badge and every kind of find', () => {
  const finishOn = async height => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ width: 360, height, scale: 2, fontScale: 1 });
    const before = life({ days: 1, daysAgo: 20 });
    const { launch } = await finishTheMinute({
      records: { ...before, progress: { ...before.progress, xp: 45 } },
    });
    const { visitor, meeting } = selectVisitorToday(launch().getState());
    return { kind: 'visitor', id: visitor.id, meeting };
  };
  afterEach(() => Dimensions.get.mockRestore());

  test('each find is pictured and named', async () => {
    const visit = await finishOn(844);
    const season = { kind: 'microSeason', id: microSeasonOn('2027-03-10').id };
    expect(wordsAt(/^なのはな/)).toBe('なのはなはじめての花');
    for (const [find, label] of [
      [visit, `${contentOf(visit).name} はじめて お庭に きてくれました`],
      [season, '蟄虫啓戸の ころ すごもり むし とを ひらく'],
    ]) {
      expect(
        isDrawn(findStill(find).shapes, screen.getByLabelText(label)),
      ).toBe(true);
    }
  });

  test('a short phone tells the news in fewer words', async () => {
    const visit = await finishOn(640);
    expect(words()).toContain(
      'レベル 2 になりましたじょうろ小さな めばえバッジ',
    );
    expect(words()).toContain(`${contentOf(visit).name}はじめまして`);
  });
});

test('a new level brings its keepsake', async () => {
  const { name, motif } = keepsakeAt(4);
  await finishTheMinute({
    records: { progress: { xp: 295 }, ...NO_BADGE_LEFT },
  });
  expect(words()).toContain('レベルアップ！');
  expect(words()).toContain(`レベル 4 になりましたお庭に「${name}」が`);
  expect(isDrawn(motifs[motif])).toBe(true);
});

test('at a new stage めぶまる and the sky grow while the user watches', async () => {
  await finishTheMinute({
    records: { progress: { xp: 745 }, ...NO_BADGE_LEFT },
  });
  expect(words()).toContain('めぶまるが 育ちました！');
  expect([looksDrawn().stages, scenesDrawn()]).toEqual([[0], [0]]);
  await pass(2);
  expect([looksDrawn().stages, scenesDrawn()]).toEqual([[1], [1]]);
});

test('care past the cap plants no second flower, and says the day is complete', async () => {
  await finishTheMinute({
    records: NO_BADGE_LEFT,
    prepare: havingDone(...Array(3).fill([EARLIER_TODAY, 'thorough'])),
  });
  expect(words()).toBe(
    'おつかれさま！+0XP+0コイン今日の成長は ここまで。たっぷり育ちました。あと 90 XP で、お庭に おくりものおわる',
  );
});

test('a fourth 目線チャレンジ in a day says why it pays nothing', async () => {
  const { phone } = await renderApp({
    prepare: havingDone(...Array(3).fill([EARLIER_TODAY, 'eye-level'])),
  });
  await press('目線チャレンジ');
  phone.setPitch(85);
  await pass(HOLD_SEC + 1);
  expect(words()).toContain(
    '+0XP+0コイン目線チャレンジの ごほうびは 1日3回まで',
  );
});

test('each new badge is shown and can be shared, again after a failure', async () => {
  const capture = jest
    .fn()
    .mockRejectedValueOnce(new Error('No memory.'))
    .mockResolvedValue('card.png');
  const { phone } = await finishTheMinute({
    records: { progress: { xp: 45 } },
    capture,
  });
  const [care, level] = ['care-1', 'level-2'].map(badgeById);
  const cards = () => labels(/2027年3月10日$/);
  expect(words()).toContain(
    `${care.title}ケア 1回の バッジをシェア${level.title}レベル 2の バッジをシェア`,
  );
  expect(badges.filter(badge => isDrawn(medalShapes(badge)))).toEqual([
    care,
    level,
  ]);

  await press('バッジをシェア');
  expect(cards()).toEqual([expect.stringContaining(care.title)]);
  await pass(1);
  expect(words()).toContain('画像を つくれませんでした');

  await press(`${level.title} レベル 2の バッジをシェア`);
  expect(cards()).toEqual([expect.stringContaining(level.title)]);
  await pass(1);
  expect(capture).toHaveBeenLastCalledWith(expect.anything());
  expect([phone.shared, cards()]).toEqual([['card.png'], []]);
  expect(words()).not.toContain('つくれませんでした');
});
