// Cuts M PLUS Rounded 1c down to the characters that the app uses.
require('./lib/loadSource');
const fs = require('node:fs');
const subsetFont = require('subset-font');
const { fonts } = require('../src/constants/tokens');
const { inProject, readText, writeFile } = require('./lib/files');
const { charactersInUse } = require('./lib/userText');

const PACKAGE = 'node_modules/@expo-google-fonts/m-plus-rounded-1c';
const WEIGHTS = { medium: '500Medium', bold: '700Bold' };

const characters = charactersInUse().join('');

writeFile('assets/fonts/OFL.txt', readText(`${PACKAGE}/LICENSE_FONT`));
Object.entries(WEIGHTS).forEach(async ([name, weight]) => {
  const whole = fs.readFileSync(
    inProject(`${PACKAGE}/${weight}/MPLUSRounded1c_${weight}.ttf`),
  );
  writeFile(
    `assets/fonts/${fonts[name]}.ttf`,
    await subsetFont(whole, characters),
  );
});
