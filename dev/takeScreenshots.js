// Makes the README's picture: the preview's own screens, side by side.
require('../scripts/lib/loadSource');
const { writeFile } = require('../scripts/lib/files');
const { dataUrlOf, inStudio, SCREEN } = require('./screenshots/studio');

const SHOWN = ['home', 'player', 'result', 'album', 'night'];
const GAP = 20;
const SHEET = {
  width: SHOWN.length * (SCREEN.width + GAP) + GAP,
  height: SCREEN.height + 2 * GAP,
  scale: 1,
};

const sheetOf = screens => `
  <style>
    body { display: flex; gap: ${GAP}px; padding: ${GAP}px; background: #E9E4DA }
    img { border-radius: 28px }
  </style>
  ${SHOWN.map(name => `<img src="${dataUrlOf(screens[name])}">`).join('')}`;

inStudio(SHEET.scale, async ({ screens, print }) =>
  writeFile('docs/screens.png', await print(sheetOf(screens), SHEET)),
);
