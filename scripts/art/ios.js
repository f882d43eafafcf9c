require('../lib/loadSource');
const { palettes } = require('../../src/constants/tokens');
const { writeFile, writeJson } = require('../lib/files');
const { pictures } = require('./pictures');
const { widgetPictures, widgetScenes } = require('./widgetPictures');

const APP = 'ios/Mebukubi/Images.xcassets';
const WIDGET = 'ios/MebukubiWidget/Images.xcassets';
const LIGHT = { idiom: 'universal' };
const DARK = {
  ...LIGHT,
  appearances: [{ appearance: 'luminosity', value: 'dark' }],
};

const describe = (folder, contents) =>
  writeJson(`${folder}/Contents.json`, {
    ...contents,
    info: { author: 'xcode', version: 1 },
  });

const writeImages = (folder, images) =>
  describe(folder, {
    images: images.map(({ png, ...image }) => {
      writeFile(`${folder}/${image.filename}`, png);
      return image;
    }),
  });

const colorOf = hex => {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => `0x${pair}`);
  return {
    'color-space': 'srgb',
    components: { red, green, blue, alpha: '1.000' },
  };
};

writeImages(`${APP}/AppIcon.appiconset`, [
  {
    ...LIGHT,
    platform: 'ios',
    size: '1024x1024',
    filename: 'icon.png',
    png: pictures.icon(1024),
  },
]);
writeImages(
  `${APP}/SplashLogo.imageset`,
  [2, 3].map(scale => ({
    ...LIGHT,
    scale: `${scale}x`,
    filename: `logo@${scale}x.png`,
    png: pictures.splash(288 * scale),
  })),
);
describe(`${APP}/Page.colorset`, {
  colors: [
    { ...LIGHT, color: colorOf(palettes.light.pageTop) },
    { ...DARK, color: colorOf(palettes.dark.pageTop) },
  ],
});

describe(WIDGET);
widgetScenes.forEach(async scene => {
  const name = `${scene.stage}${scene.isDone ? 'Done' : ''}`;
  const garden = scheme => widgetPictures.garden({ ...scene, scheme });
  writeImages(`${WIDGET}/Garden${name}.imageset`, [
    { ...LIGHT, filename: 'day.png', png: await garden('light') },
    { ...DARK, filename: 'night.png', png: await garden('dark') },
  ]);
  writeImages(`${WIDGET}/Figure${name}.imageset`, [
    {
      ...LIGHT,
      filename: 'figure.png',
      png: await widgetPictures.figure(scene),
    },
  ]);
});
