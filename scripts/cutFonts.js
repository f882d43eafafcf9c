// Cuts M PLUS Rounded 1c down to the characters that the app uses.
require('./lib/loadSource');
const subsetFont = require('subset-font');
const { fonts } = require('../src/constants/tokens');
const { readText, writeFile } = require('./lib/files');
const { charactersInUse } = require('./lib/userText');
const { FONT_PACKAGE, wholeFont } = require('./lib/wholeFont');

const characters = charactersInUse().join('');

writeFile('assets/fonts/OFL.txt', readText(`${FONT_PACKAGE}/LICENSE_FONT`));
Object.entries(fonts).forEach(async ([weight, name]) =>
  writeFile(
    `assets/fonts/${name}.ttf`,
    await subsetFont(wholeFont(weight), characters),
  ),
);
