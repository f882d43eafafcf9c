const { palettes } = require('../../src/constants/tokens');
const { jsonOf } = require('../lib/files');
const { pictures } = require('./pictures');
const { widgetPictures, widgetScenes } = require('./widgetPictures');

const APP = 'ios/Mebukubi/Images.xcassets';
const WIDGET = 'ios/MebukubiWidget/Images.xcassets';
const LIGHT = { idiom: 'universal' };
const DARK = {
  ...LIGHT,
  appearances: [{ appearance: 'luminosity', value: 'dark' }],
};

const described = (folder, contents) => [
  `${folder}/Contents.json`,
  jsonOf({ ...contents, info: { author: 'xcode', version: 1 } }),
];

/** Each of `images` is [its entry in the catalogue, its PNG]. */
const imageSet = (folder, ...images) => [
  described(folder, { images: images.map(([entry]) => entry) }),
  ...images.map(([{ filename }, png]) => [`${folder}/${filename}`, png]),
];

const colorOf = hex => {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => `0x${pair}`);
  return {
    'color-space': 'srgb',
    components: { red, green, blue, alpha: '1.000' },
  };
};

const appFiles = () => [
  ...imageSet(`${APP}/AppIcon.appiconset`, [
    { ...LIGHT, platform: 'ios', size: '1024x1024', filename: 'icon.png' },
    pictures.icon(1024),
  ]),
  ...imageSet(
    `${APP}/SplashLogo.imageset`,
    ...[2, 3].map(scale => [
      { ...LIGHT, scale: `${scale}x`, filename: `logo@${scale}x.png` },
      pictures.splash(288 * scale),
    ]),
  ),
  described(`${APP}/Page.colorset`, {
    colors: [
      { ...LIGHT, color: colorOf(palettes.light.pageTop) },
      { ...DARK, color: colorOf(palettes.dark.pageTop) },
    ],
  }),
];

const sceneFiles = scene => {
  const name = `${scene.stage}${scene.isDone ? 'Done' : ''}`;
  const garden = scheme => widgetPictures.garden({ ...scene, scheme });
  return [
    ...imageSet(
      `${WIDGET}/Garden${name}.imageset`,
      [{ ...LIGHT, filename: 'day.png' }, garden('light')],
      [{ ...DARK, filename: 'night.png' }, garden('dark')],
    ),
    ...imageSet(`${WIDGET}/Figure${name}.imageset`, [
      { ...LIGHT, filename: 'figure.png' },
      widgetPictures.figure(scene),
    ]),
  ];
};

const iosFiles = () => [
  ...appFiles(),
  described(WIDGET),
  ...widgetScenes.flatMap(sceneFiles),
];

module.exports = { iosFiles };
