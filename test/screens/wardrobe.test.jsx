import { act, fireEvent, screen } from '@testing-library/react-native';
import { itemStill } from '../../src/character/thumbnails';
import { wardrobe } from '../../src/constants/wording/collection';
import { itemsIn, SLOTS } from '../../src/content/items';
import { fittingRoomShapes } from '../../src/scenery/fittingRoom';
import FittingRoom from '../../src/screens/wardrobe/components/FittingRoom';
import { button, dialog, styled, wordsAt, wordsIn } from '../support/finders';
import { barsDrawn, isDrawn, looksDrawn, placings } from '../support/pictures';
import {
  pass,
  press,
  pressAtOnce,
  renderApp,
  settle,
  words,
} from '../support/renderApp';
import { failWrites } from '../support/testPhone';
import { dressed } from '../support/users';

const NOT_SAVED = '保存できませんでした';

const fittingRoom = () => screen.UNSAFE_getByType(FittingRoom);

const openWardrobe = async options => {
  const app = await renderApp({ records: dressed.records, ...options });
  await press('きせかえ');
  return app;
};

test('each slot shows its items, each with its own picture', async () => {
  await openWardrobe();
  for (const slot of SLOTS) {
    const name = wardrobe.slots[slot];
    await press(name);
    expect(screen.getByRole('button', { name })).toBeSelected();
    for (const item of itemsIn(slot)) {
      const tile = screen.getByLabelText(new RegExp(`^${item.name} `));
      expect(isDrawn(itemStill(item).shapes, tile)).toBe(true);
    }
  }
});

test('a tile gives its price, marked if it is within reach, or says that it is owned', async () => {
  await openWardrobe();
  expect(wordsAt('ミント つけています')).toBe('ミントつけています');
  expect(wordsAt('レモン 40コイン こうかんできます')).toBe('レモン40コイン');
  expect(wordsAt('ふじ 60コイン コインがたりません')).toBe('ふじ60コイン');
  expect(styled('border-leaf-bright').map(wordsIn)).toEqual([
    'ミントつけています',
  ]);
  expect(
    [/^レモン/, /^ふじ/].map(
      name => styled('bg-coin-tint', button(name)).length,
    ),
  ).toEqual([1, 0]);
});

test('an item that is too dear is tried on, with the coins still needed and no way to buy', async () => {
  await openWardrobe();
  await press(/^ふじ/);
  expect(wordsIn(dialog())).toContain(
    '「ふじ」を おためし中コインがたりませんあと 15コイン',
  );
  expect(looksDrawn(dialog())).toEqual({
    stages: [2],
    items: ['fuji', 'bandana', 'square'],
  });
  expect(barsDrawn(dialog())).toEqual([75]);
  expect(button('こうかんする')).toBeDisabled();

  await press('また こんど');
  expect(looksDrawn(fittingRoom())).toEqual(dressed.asDrawn);
  expect(words()).not.toContain('おためし中');
});

test('a tap on an owned item takes it off or puts it on, in the fitting room too', async () => {
  const { stored } = await openWardrobe();
  await press('ミント つけています');
  expect(looksDrawn(fittingRoom()).items).toEqual(['bandana', 'square']);
  expect(stored().ownedItems[0]).toMatchObject({ equipped: false });
  await press('ミント もっています');
  expect(looksDrawn(fittingRoom())).toEqual(dressed.asDrawn);
  expect(isDrawn(fittingRoomShapes, fittingRoom())).toBe(true);
});

test('the question tries the item on and gives the cost, and declining is free', async () => {
  await openWardrobe();
  await press(/^さくら/);
  expect(wordsIn(dialog())).toContain(
    '「さくら」に しますか？10コインと こうかんします。のこり35コインです。',
  );
  expect(looksDrawn(dialog()).items).toEqual(['sakura', 'bandana', 'square']);

  await press('やめておく');
  expect(looksDrawn(fittingRoom())).toEqual(dressed.asDrawn);
  expect(wordsAt('コイン 45枚')).toBe('45');
});

test('めぶまる breathes in the fitting room, except under the question', async () => {
  await openWardrobe();
  const room = fittingRoom();
  const first = placings(room);
  await pass(1);
  expect(placings(room)).not.toEqual(first);

  await press(/^さくら/);
  const last = placings(room);
  await pass(1);
  expect(placings(room)).toEqual(last);
});

test('a double tap buys once, and the item is worn', async () => {
  const { stored } = await openWardrobe({
    records: { progress: { coins: 100 } },
  });
  await press(/^さくら/);
  await settle();
  const confirm = button('こうかんする');
  await act(async () =>
    [confirm, confirm].forEach(one => fireEvent.press(one)),
  );
  await pressAtOnce(/^さくら/);
  expect(stored()).toMatchObject({
    progress: { coins: 90 },
    ownedItems: [{ itemId: 'sakura', equipped: true }],
  });
  expect(looksDrawn(fittingRoom()).items).toEqual(['sakura']);
});

test('a purchase that cannot be saved says so, costs nothing and can be retried', async () => {
  const { storage } = await openWardrobe();
  await press(/^さくら/);
  const mend = failWrites(storage);
  await press('こうかんする');
  expect(words()).toContain(NOT_SAVED);
  expect(wordsAt('コイン 45枚')).toBe('45');
  mend();
  await press('こうかんする');
  expect(wordsAt('コイン 35枚')).toBe('35');
});

test('a change of clothes that cannot be saved says so', async () => {
  const { storage } = await openWardrobe();
  failWrites(storage);
  await press(/^ミント/);
  expect(words()).toContain(NOT_SAVED);
  expect(looksDrawn(fittingRoom())).toEqual(dressed.asDrawn);
});

test('worn items that the content no longer has are left off', async () => {
  await openWardrobe({
    prepare: ({ launch }) =>
      SLOTS.forEach(slot =>
        launch().actions.purchase({ id: `old-${slot}`, slot, price: 0 }),
      ),
  });
  expect(looksDrawn(fittingRoom())).toEqual({ stages: [2], items: [] });
});
