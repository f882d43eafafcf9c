const { PNG } = require('pngjs');
const { circle } = require('../../src/drawing/paths');
const { filled, placed, silhouette } = require('../../src/drawing/shapes');
const { sprouts } = require('../../src/character/sprouts');
const { closeUpBox } = require('../../src/character/framing');
const { WAVING } = require('../../src/character/motion/stances');
const { poseOf } = require('../../src/character/rig/pose');
const { figureShapes } = require('../../src/character/stills');
const { inks } = require('../../src/constants/tokens');
const { shareOf } = require('../../src/utils/numbers');
const { renderShapes } = require('./renderShapes');

const STAGE = 1;
const SKY = ['#76C1F8', '#E3FAE6'];
const portrait = figureShapes(poseOf({ tilt: 8, mouthOpen: 0.6 }), STAGE, {
  scarf: 'coral',
});

const portraitBox = size => {
  const [x, ...rest] = closeUpBox(STAGE, size, -12);
  return [x + 7, ...rest];
};

/** A one-colour icon has only opacity to draw with, so dark lines become gaps. */
const stencil = picture => {
  const png = PNG.sync.read(picture);
  for (let at = 0; at < png.data.length; at += 4) {
    const lightness = shareOf(png.data[at + 1], 80, 110);
    png.data.set([255, 255, 255, png.data[at + 3] * lightness], at);
  }
  return PNG.sync.write(png);
};

// The App Store refuses an icon that has an alpha channel.
const opaque = picture =>
  PNG.sync.write(PNG.sync.read(picture), { colorType: 2 });

const roundIcon = width => {
  const box = portraitBox(290);
  const [x, y, size] = box;
  const disc = filled(circle(x + size / 2, y + size / 2, size / 2), SKY[0]);
  return renderShapes(
    [disc, placed({ x: 5, y: -64, scale: 0.95 }, portrait)],
    box,
    width,
  );
};

/** Each picture as a PNG, given its width in pixels. */
const pictures = {
  icon: width => opaque(renderShapes(portrait, portraitBox(180), width, SKY)),
  roundIcon,
  // A launcher shows only the middle two thirds of these three.
  iconBackground: width => renderShapes([], portraitBox(284), width, SKY),
  iconForeground: width => renderShapes(portrait, portraitBox(284), width),
  iconStencil: width => stencil(pictures.iconForeground(width)),
  notification: width =>
    renderShapes(
      silhouette(sprouts[2].shapes, inks.white),
      [-33, -56, 66, 66],
      width,
    ),
  splash: width =>
    renderShapes(figureShapes(WAVING, STAGE), [-225, -352, 450, 450], width),
};

module.exports = { pictures };
