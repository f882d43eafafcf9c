const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { inProject, readText } = require('./files');

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const run = (program, args) =>
  execFileSync(program, args, {
    cwd: inProject('.'),
    stdio: 'pipe',
    encoding: 'utf8',
    maxBuffer: Infinity,
  });

const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

/** Builds a platform's release JavaScript and compiles it as a phone build does. */
const buildReleaseBundle = platform => {
  const bundle = `.output/${platform}.bundle`;
  fs.mkdirSync(inProject('.output'), { recursive: true });
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  run(inProject(`node_modules/hermes-compiler/hermesc/${HERMESC}`), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bundle}.hbc`,
    bundle,
  ]);
  return {
    code: readText(bundle),
    sources: JSON.parse(readText(`${bundle}.map`)).sources,
    bytecodeBytes: fs.statSync(inProject(`${bundle}.hbc`)).size,
  };
};

/** The folders of the packages that `sources` come from. */
const packagesIn = sources =>
  [
    ...new Set(
      sources.flatMap(
        source => source.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
      ),
    ),
  ].sort();

module.exports = { buildReleaseBundle, packagesIn, reactNative };
