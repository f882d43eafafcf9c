// Reads [name, source] pairs as JSON, and prints the names that do not parse.
const fs = require('node:fs');
const Parser = require('web-tree-sitter');

Parser.init().then(async () => {
  const grammar = require.resolve(
    `tree-sitter-wasms/out/tree-sitter-${process.argv[2]}.wasm`,
  );
  const parser = new Parser();
  parser.setLanguage(await Parser.Language.load(grammar));
  const broken = JSON.parse(fs.readFileSync(0, 'utf8')).filter(
    ([, source]) => parser.parse(source).rootNode.hasError,
  );
  console.log(JSON.stringify(broken.map(([name]) => name)));
});
