import { spawnSync } from 'node:child_process';

const rulesBrokenBy = (file, input) => {
  const args = [
    'node_modules/eslint/bin/eslint.js',
    '--stdin',
    `--stdin-filename=${file}`,
    '--format=json',
  ];
  return JSON.parse(
    spawnSync(process.execPath, args, { input }).stdout,
  )[0].messages.map(message => message.ruleId);
};

test.each([
  ['src/device/x.js', "fetch('/');", 'no-restricted-globals'],
  [
    'src/store/x.js',
    'export const Socket = globalThis.WebSocket;',
    'no-restricted-globals',
  ],
  [
    'src/screens/home/X.jsx',
    "export const X = () => <>{' '}</>;",
    'no-restricted-syntax',
  ],
  ['src/rules/x.js', 'Date.now();', 'no-restricted-syntax'],
  [
    'src/screens/home/X.jsx',
    "import 'react-native-mmkv';",
    'no-restricted-imports',
  ],
])('lint refuses, in %s, %s', (file, code, rule) => {
  expect(rulesBrokenBy(file, `${code}\n`)).toEqual([rule]);
});

test.each([
  ['src/rules/x.js', '../store/selectors'],
  ['src/screens/home/X.jsx', '../player/Player'],
  ['src/components/ui/X.jsx', '../../rules/growth'],
  ['src/components/ui/X.jsx', '../rewards/Medal'],
  ['src/character/x.js', '../scenery/sky'],
  ['src/drawing/x.js', '../constants/wording/common'],
  ['index.js', './dev/samples'],
  ['dev/x.js', '../test/support/testPhone'],
  ['scripts/x.js', '../dev/samples'],
])('%s may not import %s', (file, path) => {
  expect(rulesBrokenBy(file, `import '${path}';\n`)).toEqual([
    'import/no-restricted-paths',
  ]);
});
