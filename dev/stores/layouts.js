import { renderShapes } from '../../scripts/art/renderShapes';
import { wholeFont } from '../../scripts/lib/wholeFont';
import { inks, palettes } from '../../src/constants/tokens';
import { common } from '../../src/constants/wording/common';
import { dataUrlOf } from '../screenshots/studio';
import { BANNER_BOX, bannerGradient, bannerShapes } from './bannerScene';
import { captions, tagline } from './listing';

const { light, dark } = palettes;

// The app's own copy of the font lacks characters that only the stores show.
const LETTERING = `
  @font-face { font-family: Maru; src: url(${dataUrlOf(
    wholeFont('bold'),
    'font/ttf',
  )}) }
  body { height: 100vh; overflow: hidden; font-family: Maru; text-align: center }
  h1, p { margin: 0; font-weight: normal }`;

const GROUNDS = {
  home: light.leafTint,
  player: light.coinTint,
  result: light.petalTint,
  areas: light.waterTint,
  album: light.leafTint,
  wardrobe: light.duskTint,
  records: light.coinTint,
  night: dark.duskTint,
};

/** A screen under its caption, on a page about 960 points high. */
export const posterOf = (name, screen) => {
  const [headline, line] = captions[name];
  const palette = name === 'night' ? dark : light;
  return `
    <style>
      ${LETTERING}
      body {
        background: radial-gradient(110% 26% at bottom, ${
          palette.leafBright
        }88 99.8%, transparent) ${GROUNDS[name]}
      }
      h1 { padding-top: 54px; font-size: 30px; color: ${palette.leaf} }
      p { margin: 8px 0 28px; font-size: 17px; color: ${palette.inkSoft} }
      img { width: 364px; border: 5px solid ${inks.line}; border-radius: 36px }
    </style>
    <h1>${headline}</h1>
    <p>${line}</p>
    <img src="${dataUrlOf(screen)}">`;
};

/** Google Play's feature graphic: the name, in the sky over the garden. */
export const bannerOf = ({ width }) => {
  const garden = renderShapes(bannerShapes, BANNER_BOX, width, bannerGradient);
  return `
    <style>
      ${LETTERING}
      body { padding-right: 46%; background: url(${dataUrlOf(
        garden,
      )}); color: ${inks.line} }
      h1 { padding-top: 52px; font-size: 96px; line-height: 1.25 }
      p { font-size: 30px }
    </style>
    <h1>${common.appName}</h1>
    <p>${tagline}</p>`;
};
