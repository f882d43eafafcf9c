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
  ['src/rules/x.js', 'Date.now();', 'no-restricted-syntax'],
  [
    'src/rules/x.js',
    "import '../store/selectors';",
    'import/no-restricted-paths',
  ],
  [
    'src/screens/home/X.jsx',
    "import '../player/Player';",
    'import/no-restricted-paths',
  ],
  [
    'src/screens/home/X.jsx',
    "import 'react-native-mmkv';",
    'no-restricted-imports',
  ],
  ['index.js', "import './dev/samples';", 'import/no-restricted-paths'],
])('lint refuses, in %s, %s', (file, code, rule) => {
  expect(rulesBrokenBy(file, `${code}\n`)).toEqual([rule]);
});
