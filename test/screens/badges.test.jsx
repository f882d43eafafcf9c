import { screen } from '@testing-library/react-native';
import { badgeById, badges } from '../../src/content/badges';
import { badgeSceneShapes } from '../../src/scenery/badgeScene';
import { medalShapes } from '../../src/scenery/medals';
import { labels, wordsAt, wordsIn } from '../support/finders';
import { barsDrawn, isDrawn, isSilhouette } from '../support/pictures';
import { press, renderApp, words } from '../support/renderApp';
import { dressed } from '../support/users';

const EMPTY = 'さいしょのバッジが とどきます';
const [earned, locked] = ['level-2', 'care-3'].map(badgeById);
const EARNED_TILE = `${earned.title} レベル 2 2027/3/8`;
const LOCKED_TILE = `${locked.title} ケア 3回 2 / 3 これからのバッジ`;

const openBadges = async options => {
  const app = await renderApp({
    records: {
      ...dressed.records,
      progress: { ...dressed.records.progress, totalSessions: 2 },
      earnedBadges: [{ badgeId: earned.id, earnedAt: '2027-03-08T12:00:00Z' }],
    },
    ...options,
  });
  await press('バッジ');
  return app;
};

test('earned badges are counted and come first, in colour and with their date', async () => {
  await openBadges();
  const tile = screen.getByLabelText(EARNED_TILE);
  expect(wordsAt(`バッジ ${badges.length}個のうち 1個`)).toBe(
    `1 / ${badges.length}`,
  );
  expect(labels(/\//)[0]).toBe(EARNED_TILE);
  expect(wordsIn(tile)).toBe(`${earned.title}レベル 22027/3/8`);
  expect(isDrawn(medalShapes(earned), tile)).toBe(true);
  expect(words()).not.toContain(EMPTY);
});

test('a locked badge shows its outline and the way there, and cannot be shared', async () => {
  await openBadges();
  const tile = screen.getByLabelText(LOCKED_TILE);
  expect(wordsIn(tile)).toBe(`${locked.title}ケア 3回2 / 3`);
  expect(isSilhouette(medalShapes(locked), tile)).toBe(true);
  expect(barsDrawn(tile)).toEqual([67]);

  await press(LOCKED_TILE);
  expect(words()).toBe(`バッジ${locked.title}ケア 3回で とどきます2 / 3`);
  expect(isSilhouette(medalShapes(locked))).toBe(true);
  expect(barsDrawn()).toEqual([67]);
});

test("an earned badge's card has its medal, its date and the user's めぶまる", async () => {
  const { stage, outfit } = dressed.look;
  await openBadges();
  await press(EARNED_TILE);
  expect(wordsAt(`${earned.title} レベル 2・2027年3月8日`)).toBe(
    `${earned.title}レベル 2・2027年3月8日めぶくび`,
  );
  expect(isDrawn(badgeSceneShapes(earned, stage, outfit))).toBe(true);
});

test('a card that fails to render offers a retry', async () => {
  const capture = jest
    .fn()
    .mockRejectedValueOnce(new Error('No memory.'))
    .mockResolvedValue('card.png');
  const { phone } = await openBadges({ capture });
  await press(EARNED_TILE);
  await press('画像でシェア');
  expect(words()).toContain('画像を つくれませんでした');
  await press('画像でシェア');
  expect(words()).not.toContain('つくれませんでした');
  expect(capture).toHaveBeenLastCalledWith(expect.anything());
  expect(phone.shared).toEqual(['card.png']);
});

test('a badge that the content no longer has is not counted, and none at all brings a hint', async () => {
  await openBadges({ records: { earnedBadges: [{ badgeId: 'gone' }] } });
  expect(wordsAt(/個のうち/)).toBe(`0 / ${badges.length}`);
  expect(words()).toContain(EMPTY);
});
