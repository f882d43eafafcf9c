import { screen } from '@testing-library/react-native';
import { contentOf } from '../../src/content/finds';
import { flowerById } from '../../src/content/flowers';
import { microSeasons } from '../../src/content/microSeasons';
import { findSceneShapes } from '../../src/scenery/findScene';
import { flowerShapes } from '../../src/scenery/flowers';
import { microSeasonShapes } from '../../src/scenery/microSeasons';
import { visitorShapes } from '../../src/scenery/visitors';
import { labels, wordsAt, wordsIn } from '../support/finders';
import { isDrawn, isSilhouette } from '../support/pictures';
import { press, renderApp, words } from '../support/renderApp';
import { dressed, life } from '../support/users';

const BEE_TILE = 'みつばち 2027/3/2 かおなじみ';

// Care from 1 to 9 March.
const openAlbum = async (
  records = { ...life({ days: 9 }), ...dressed.records },
) => {
  const app = await renderApp({ records });
  await press('ずかん');
  return app;
};

test('before any care it says how finds come, and counts nothing', async () => {
  await openAlbum({});
  expect(words()).toContain('だれかが お庭に あそびに きます');
  expect(labels(/^見つけた/)).toEqual([]);
});

test('a visitor comes first, as last met, and its page tells only the meetings so far', async () => {
  const bee = contentOf({ kind: 'visitor', id: 'honeybee' });
  const [shy, closer, friend] = bee.meetings;
  await openAlbum();
  expect(wordsAt('見つけたなかま 1')).toBe('1');
  expect(labels(/2027|おたのしみ/)[0]).toBe(BEE_TILE);
  expect(
    isDrawn(visitorShapes('honeybee', 1), screen.getByLabelText(BEE_TILE)),
  ).toBe(true);

  await press(BEE_TILE);
  expect(words()).toContain(`はじめて 会った日2027/3/2${shy.line}`);
  expect(words()).toContain(`2027/3/8${closer.line}「${closer.reply}」`);
  expect(words()).not.toContain(friend.line);
  expect(isDrawn(visitorShapes('honeybee', 0))).toBe(true);
});

test('what is still to come is a silhouette with its season, soonest first, and cannot be shared', async () => {
  const next = '春 3月 これからの おたのしみ';
  await openAlbum();
  await press('お花');
  const tile = screen.getByLabelText(next);
  expect(labels(/2027|おたのしみ/).slice(0, 3)).toEqual([
    'なのはな 2027/3/4',
    'もも 2027/3/1',
    next,
  ]);
  expect(wordsIn(tile)).toBe('春3月');
  expect(isSilhouette(flowerShapes('violet'), tile)).toBe(true);

  await press(next);
  expect(words()).toBe('お花これからの おたのしみ3月ごろの ケアで さきます');
  expect(isSilhouette(flowerShapes('violet'))).toBe(true);
});

test("a find's card has its picture, words, date and the user's めぶまる, and is shared", async () => {
  const { stage, outfit } = dressed.look;
  const { phone } = await openAlbum();
  await press('お花');
  await press('もも 2027/3/1');
  expect(wordsAt(/^もも .*3月1日$/)).toBe(
    `${flowerById('peach').line}ももはじめて さいた日・2027年3月1日めぶくび`,
  );
  expect(
    isDrawn([...findSceneShapes(stage, outfit), ...flowerShapes('peach')]),
  ).toBe(true);
  await press('画像でシェア');
  expect(phone.shared).toEqual(['card.png']);
});

test('a season shows its name, and is read aloud by its reading', async () => {
  const { name, reading, line } = contentOf({ kind: 'microSeason', id: '6' });
  await openAlbum();
  await press('七十二候');
  await press(`草 木 萌 動 ${reading} 2027/3/1`);
  expect(
    wordsAt(`${reading} ${line} はじめて すごした日・2027年3月1日`),
  ).toContain(`${reading}${line}${name}`);
  expect(isDrawn(microSeasonShapes('6'))).toBe(true);
});

test('each of the 72 seasons has a picture of its own', () => {
  const pictures = microSeasons.map(({ id }) => microSeasonShapes(id));
  expect(pictures.filter(([emblem]) => !emblem.children?.length)).toEqual([]);
  expect(new Set(pictures.map(shapes => JSON.stringify(shapes))).size).toBe(72);
});
