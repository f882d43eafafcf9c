require('../lib/loadSource');
const { palettes } = require('../../src/constants/tokens');
const { writeFile } = require('../lib/files');
const { pictures } = require('./pictures');
const { widgetPictures, widgetScenes } = require('./widgetPictures');

const write = (file, contents) =>
  writeFile(`android/app/src/main/res/${file}`, contents);

const colorsXml = ({ pageTop, card, ink }) => `<resources>
    <color name="page">${pageTop}</color>
    <color name="card">${card}</color>
    <color name="ink">${ink}</color>
</resources>
`;

// Android scales the densest size down for other screens.
write('mipmap-xxxhdpi/ic_launcher.png', pictures.roundIcon(192));
write(
  'mipmap-xxxhdpi/ic_launcher_background.png',
  pictures.iconBackground(432),
);
write(
  'mipmap-xxxhdpi/ic_launcher_foreground.png',
  pictures.iconForeground(432),
);
write('mipmap-xxxhdpi/ic_launcher_monochrome.png', pictures.iconStencil(432));
write('drawable-xxxhdpi/ic_notification.png', pictures.notification(96));
write('drawable-xxxhdpi/splash_logo.png', pictures.splash(1152));

for (const [scheme, suffix] of Object.entries({ light: '', dark: '-night' })) {
  write(`values${suffix}/colors.xml`, colorsXml(palettes[scheme]));
  widgetScenes.forEach(async scene => {
    const name = `widget_stage_${scene.stage}${scene.isDone ? '_done' : ''}`;
    write(
      `drawable${suffix}-nodpi/${name}.png`,
      await widgetPictures.whole({ ...scene, scheme }),
    );
  });
}
