const { parse } = require('@babel/parser');
const { filesIn, readText } = require('./files');

const JAPANESE = /[^\s!-~]/;

const stringsIn = file =>
  parse(file.endsWith('.json') ? `(${readText(file)})` : readText(file), {
    sourceType: 'module',
    plugins: ['jsx'],
    tokens: true,
  })
    .tokens.filter(({ type }) =>
      ['string', 'template', 'jsxText'].includes(type.label),
    )
    .map(token => token.value);

/** Every string in the app's source that holds more than ASCII. */
const userStrings = (folder = 'src') =>
  filesIn(folder, /\.(js|jsx|json)$/)
    .flatMap(stringsIn)
    .filter(text => JAPANESE.test(text));

const ASCII = Array.from({ length: 95 }, (_, index) =>
  String.fromCharCode(32 + index),
);

const charactersInUse = () =>
  [...new Set([...ASCII, ...userStrings().join('').replace(/\s/g, '')])].sort();

module.exports = { charactersInUse, userStrings };
