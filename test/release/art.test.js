import fs from 'node:fs';
import sharp from 'sharp';
import { artFiles } from '../../scripts/art/artFiles';
import { inProject } from '../../scripts/lib/files';

// Another machine may round a colour, or choose a palette, a little differently.
const LEEWAY = 48;

const pixelsOf = png =>
  sharp(png).flatten({ background: 'grey' }).resize(128).raw().toBuffer();

const looksAlike = async (...pngs) => {
  const [one, other] = await Promise.all(pngs.map(pixelsOf));
  return one.every((value, at) => Math.abs(value - other[at]) <= LEEWAY);
};

test('`npm run art` has been run since the drawings last changed', async () => {
  const stale = [];
  for (const [file, contents] of artFiles()) {
    const stored = fs.readFileSync(inProject(file));
    const isFresh = file.endsWith('.png')
      ? await looksAlike(stored, await contents)
      : stored.toString() === contents;
    if (!isFresh) {
      stale.push(file);
    }
  }
  expect(stale).toEqual([]);
});
