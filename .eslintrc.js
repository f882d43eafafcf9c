const PICTURES = ['scenery', 'character', 'drawing'];
const BASICS = ['constants', 'utils'];
const STATE = ['context', 'store', 'rules', 'content'];

// What each folder of src/ may import from the others.
const MAY_IMPORT = {
  utils: [],
  constants: ['utils'],
  content: ['utils'],
  rules: ['content', 'utils'],
  store: ['rules', 'content', 'utils'],
  device: ['rules', ...BASICS],
  context: ['store', 'constants'],
  hooks: [...STATE, ...BASICS],
  drawing: ['constants/tokens.js', 'utils'],
  character: ['drawing', 'content', ...BASICS],
  scenery: ['character', 'drawing', 'content', ...BASICS],
  'components/ui': ['hooks', 'context', ...BASICS],
  components: ['hooks', ...PICTURES, ...STATE, ...BASICS],
  screens: ['components', 'hooks', ...PICTURES, ...STATE, ...BASICS],
  stacks: ['screens', 'components/ui', 'context', 'content', ...BASICS],
};

const AREAS = require('node:fs').readdirSync(`${__dirname}/src/screens`);

const only = (target, from, allowed) => ({
  target,
  from,
  except: allowed.map(name => `./${name}`),
});

const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) =>
    only(`src/${folder}`, 'src', [folder, ...allowed]),
  ),
  ...AREAS.map(area => only(`src/screens/${area}`, 'src/screens', [area])),
  { target: 'App.jsx', from: 'src/device' },
  { target: ['src', 'App.jsx', 'index.js'], from: ['dev', 'test', 'scripts'] },
  // test → dev → scripts. The preview borrows the tests' reminder scheduler.
  only('dev', 'test', ['support/memoryScheduler.js']),
  { target: 'scripts', from: ['dev', 'test'] },
];

const PHONE_LIBRARIES = [
  '@notifee/react-native',
  'expo-file-system',
  'expo-keep-awake',
  'react-native-bootsplash',
  'react-native-mmkv',
  'react-native-sensors',
  'react-native-view-shot',
  {
    name: 'react-native',
    importNames: [
      'AccessibilityInfo',
      'AppState',
      'Linking',
      'NativeModules',
      'Platform',
      'Share',
      'Vibration',
    ],
  },
];

const HEAVY_ROOTS = [
  '@fortawesome/free-solid-svg-icons',
  'react-native-calendars',
  'expo',
];

const NETWORK = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'navigator',
];

// Through these, anything barred above could be reached by another name.
const GLOBAL_OBJECTS = ['global', 'globalThis', 'window'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['/dev/dist/', '/vendor/', '/ios/', '/android/', '!.*.js'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.jsx'] } } },
  rules: {
    'no-undef': 'error',
    'no-unused-vars': 'error',
    'react/react-in-jsx-scope': 'off',
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
  },
  overrides: [
    {
      files: ['src/**', 'App.jsx', 'index.js'],
      rules: {
        // Node has `crypto` and React Native does not, so tests would not tell.
        'no-restricted-globals': [
          'error',
          'crypto',
          ...NETWORK,
          ...GLOBAL_OBJECTS,
        ],
        'no-restricted-imports': ['error', ...HEAVY_ROOTS, ...PHONE_LIBRARIES],
      },
    },
    {
      files: ['src/device/**', 'src/components/ui/perPlatform.js'],
      globals: { performance: 'readonly' },
      rules: { 'no-restricted-imports': ['error', ...HEAVY_ROOTS] },
    },
    {
      files: [
        'src/{rules,content,utils,store,drawing,character,scenery}/**/*.js',
      ],
      excludedFiles: 'src/drawing/use*.js',
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-*', '@*', 'expo*'] },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
            message: 'Take the time as an argument, or from the device.',
          },
        ],
      },
    },
    {
      files: ['src/**/*.jsx'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal',
            message: 'A phone refuses loose text, even a space.',
          },
        ],
      },
    },
    { files: ['*.config.js', '.*.js', 'scripts/**'], env: { node: true } },
    { files: ['dev/**', 'test/**'], env: { node: true, browser: true } },
    {
      files: ['test/**'],
      excludedFiles: 'test/acceptance/**',
      env: { jest: true },
    },
  ],
};
