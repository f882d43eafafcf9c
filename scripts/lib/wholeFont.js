const fs = require('node:fs');
const { inProject } = require('./files');

const FONT_PACKAGE = 'node_modules/@expo-google-fonts/m-plus-rounded-1c';
const WEIGHTS = { medium: '500Medium', bold: '700Bold' };

/** M PLUS Rounded 1c before it is cut, in 'medium' or 'bold'. */
const wholeFont = name => {
  const weight = WEIGHTS[name];
  return fs.readFileSync(
    inProject(`${FONT_PACKAGE}/${weight}/MPLUSRounded1c_${weight}.ttf`),
  );
};

module.exports = { FONT_PACKAGE, wholeFont };
