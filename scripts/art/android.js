const { palettes } = require('../../src/constants/tokens');
const { pictures } = require('./pictures');
const { widgetPictures, widgetScenes } = require('./widgetPictures');

const colorsXml = ({ pageTop, card, ink }) => `<resources>
    <color name="page">${pageTop}</color>
    <color name="card">${card}</color>
    <color name="ink">${ink}</color>
</resources>
`;

// Android scales the densest size down for other screens.
const icons = () => [
  ['mipmap-xxxhdpi/ic_launcher.png', pictures.roundIcon(192)],
  ['mipmap-xxxhdpi/ic_launcher_background.png', pictures.iconBackground(432)],
  ['mipmap-xxxhdpi/ic_launcher_foreground.png', pictures.iconForeground(432)],
  ['mipmap-xxxhdpi/ic_launcher_monochrome.png', pictures.iconStencil(432)],
  ['drawable-xxxhdpi/ic_notification.png', pictures.notification(96)],
  ['drawable-xxxhdpi/splash_logo.png', pictures.splash(1152)],
];

const themed = (scheme, suffix) => [
  [`values${suffix}/colors.xml`, colorsXml(palettes[scheme])],
  ...widgetScenes.map(scene => {
    const name = `widget_stage_${scene.stage}${scene.isDone ? '_done' : ''}`;
    return [
      `drawable${suffix}-nodpi/${name}.png`,
      widgetPictures.whole({ ...scene, scheme }),
    ];
  }),
];

const androidFiles = () =>
  [...icons(), ...themed('light', ''), ...themed('dark', '-night')].map(
    ([file, contents]) => [`android/app/src/main/res/${file}`, contents],
  );

module.exports = { androidFiles };
