import { PNG } from 'pngjs';
import { paints } from '../../src/drawing/paints';
import { bodyColors } from '../../src/character/outfits/colors';
import { palettes } from '../../src/constants/tokens';
import { doDailyMinute, expect, sharedImage, test } from './app';

/** How many pixels have `color` between the given shares of the width and height. */
const pixelsOf = ({ data, width }, color, [left, top, right, bottom]) => {
  const wanted = parseInt(`${color.slice(1)}FF`, 16);
  let count = 0;
  for (let y = Math.round(top * width); y < bottom * width; y++) {
    for (let x = Math.round(left * width); x < right * width; x++) {
      count += data.readUInt32BE((y * width + x) * 4) === wanted ? 1 : 0;
    }
  }
  return count;
};

for (const [button, rim] of [
  ['バッジをシェア', paints.yellow],
  ['小さな めばえ レベル 2の バッジをシェア', paints.green],
]) {
  test(`${button} shares a square card with its medal, the outfit and the words`, async ({
    app,
  }) => {
    const ownedItems = ['fuji', 'starry'].map(itemId => ({
      itemId,
      equipped: true,
    }));
    await app.open({ progress: { xp: 40 }, ownedItems });
    await doDailyMinute(app);
    await app.press(button);
    const card = PNG.sync.read(await sharedImage(app));
    const { ink, inkSoft, leaf } = palettes.light;

    expect([card.width, card.height]).toEqual([1200, 1200]);
    expect(pixelsOf(card, rim, [0, 0, 0.5, 0.5]), 'medal').toBeGreaterThan(
      30_000,
    );
    expect(
      pixelsOf(card, bodyColors.fuji, [0.5, 0, 1, 0.7]),
      'めぶまる',
    ).toBeGreaterThan(60_000);
    expect(
      pixelsOf(card, paints.navy, [0.5, 0, 1, 0.7]),
      'scarf',
    ).toBeGreaterThan(3000);
    expect(pixelsOf(card, ink, [0, 0.75, 1, 0.87]), 'title').toBeGreaterThan(
      3000,
    );
    expect(pixelsOf(card, inkSoft, [0, 0.86, 0.7, 1]), 'date').toBeGreaterThan(
      1000,
    );
    expect(pixelsOf(card, leaf, [0.7, 0.86, 1, 0.95]), 'name').toBeGreaterThan(
      1000,
    );
  });
}
