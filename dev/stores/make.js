// Writes all that is uploaded to the stores, or published for them.
require('../../scripts/lib/loadSource');
const sharp = require('sharp');
const { pictures } = require('../../scripts/art/pictures');
const { writeFile } = require('../../scripts/lib/files');
const { inStudio } = require('../screenshots/studio');
const { bannerOf, posterOf } = require('./layouts');
const { captions, listings } = require('./listing');
const { privacyPage } = require('./privacyPage');

const POSTER_SIZES = {
  appStore: { width: 440, height: 956, scale: 3 },
  googlePlay: { width: 540, height: 960, scale: 2 },
};
const BANNER_SIZE = { width: 1024, height: 500, scale: 1 };

const write = (file, contents) => writeFile(`.output/stores/${file}`, contents);

write('privacy.html', privacyPage);
for (const [store, fields] of Object.entries(listings)) {
  for (const [field, text] of Object.entries(fields)) {
    write(`${store}/${field}.txt`, text);
  }
}

inStudio(POSTER_SIZES.appStore.scale, async ({ screens, print }) => {
  for (const [store, size] of Object.entries(POSTER_SIZES)) {
    for (const [index, name] of Object.keys(captions).entries()) {
      const poster = await print(posterOf(name, screens[name]), size);
      write(`${store}/${index + 1}-${name}.png`, poster);
    }
  }
  write(
    'googlePlay/featureGraphic.png',
    await print(bannerOf(BANNER_SIZE), BANNER_SIZE),
  );
  // Unlike every other picture here, this one must have an alpha channel.
  write(
    'googlePlay/icon.png',
    await sharp(pictures.icon(512)).ensureAlpha().toBuffer(),
  );
});
