import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { filesIn, readText } from '../../scripts/lib/files';
import { licencesFor } from '../../scripts/lib/licences';
import {
  buildReleaseBundle,
  reactNative,
} from '../../scripts/lib/releaseBundle';
import { routes } from '../../src/constants/routes';
import licences from '../../src/content/data/licences.json';

// These share one file so that they run in turn: loading the Metro config while
// a bundle is being built empties NativeWind's generated styles.

const BUILD_TIMEOUT_MS = 15 * 60_000;
const PLATFORMS = ['android', 'ios'];

// notifee's manifest is inside a prebuilt archive. This is its list at 9.1.8.
const NOTIFEE_PERMISSIONS =
  'POST_NOTIFICATIONS WAKE_LOCK ACCESS_NETWORK_STATE RECEIVE_BOOT_COMPLETED VIBRATE INTERNET FOREGROUND_SERVICE SCHEDULE_EXACT_ALARM BROADCAST_CLOSE_SYSTEM_DIALOGS ACCESS_NOTIFICATION_POLICY';

const REANIMATED = 'node_modules/react-native-reanimated/';
const PRESET_FILE = /layoutReanimation\/default(Animations|Transitions)\//;

// Expo links these itself, so React Native's list lacks them.
const EXPO_MODULES = ['expo-file-system', 'expo-keep-awake'];

const tourOf = code =>
  JSON.parse(
    execFileSync(process.execPath, [require.resolve('./phone/run')], {
      input: code,
    }),
  );

const bundles = {};
let libraries;

beforeAll(() => {
  PLATFORMS.forEach(
    platform => (bundles[platform] = buildReleaseBundle(platform)),
  );
  libraries = Object.values(JSON.parse(reactNative('config')).dependencies);
}, BUILD_TIMEOUT_MS);

describe.each(PLATFORMS)('%s', platform => {
  test('the bundle runs from first launch through every screen', () => {
    const tour = tourOf(bundles[platform].code);

    expect(tour.faults).toEqual([]);
    expect(Object.keys(tour.shapesByScreen).sort()).toEqual(
      Object.values(routes).sort(),
    );
    // Of the minute's 600 frames. The tour's other sessions are too short for so many.
    expect(tour.shapesByScreen[routes.player]).toBeGreaterThan(150);
    expect(tour.spoken).toContain('頭を 左へ そっとたおす');
    expect(tour.alarms).not.toEqual([]);
    expect(tour.shared).toEqual([
      expect.stringMatching(/\/card\.png$/),
      'file:///cache/transfer/mebukubi-2027-04-05.json',
    ]);
  });

  test('the bundle holds nothing from dev/, test/ or scripts/', () => {
    const own = bundles[platform].sources.map(source =>
      source.replace(`${process.cwd()}/`, ''),
    );
    expect(own).toContain('src/device/reminders.js');
    expect(own.filter(source => /^(dev|test|scripts)\//.test(source))).toEqual(
      [],
    );
  });

  test("the bundle holds Babel's helper for subclasses once", () => {
    expect(
      bundles[platform].code.match(/Reflect\.construct\(Boolean/g),
    ).toHaveLength(1);
  });

  // The preview would not tell: it takes the compiled files, which keep them.
  test("Reanimated's layout presets are patched out, and nothing asks for one", () => {
    const { sources } = bundles[platform];
    const presets = filesIn(`${REANIMATED}src`, PRESET_FILE).flatMap(
      file => readText(file).match(/(?<=^export (class|function) )\w+/gm) ?? [],
    );
    const asksForOne = text =>
      text.includes('react-native-reanimated') &&
      text.match(/\w+/g).some(word => presets.includes(word));

    expect(presets).toContain('FadeIn');
    expect(sources.filter(source => PRESET_FILE.test(source))).toEqual([]);
    expect(
      sources
        .filter(source => !source.includes(REANIMATED) && fs.existsSync(source))
        .filter(source => asksForOne(readText(source))),
    ).toEqual([]);
  });

  test('autolinking finds every native library', () => {
    const linked = libraries
      .filter(library => library.platforms[platform])
      .map(({ name }) => name.replace('react-native-', ''));
    expect(linked.sort().join(' ')).toBe(
      '@notifee/react-native bootsplash expo gesture-handler linear-gradient mmkv nitro-modules reanimated safe-area-context screens sensors svg view-shot worklets',
    );
  });

  test('codegen runs', () => {
    const folder = `.output/codegen-${platform}`;
    fs.rmSync(folder, { recursive: true, force: true });
    reactNative('codegen', `--platform=${platform}`, `--outputPath=${folder}`);
    expect(filesIn(folder, /rnsvg\/Props\.h$/)).toHaveLength(1);
  });
});

// Only in the source that the UI runtime is sent, and not in the app's own copy.
const IN_A_WORKLET = /\\"deg\\"\},\{scaleX:/;

test.each([
  [
    'a built-in that Hermes lacks',
    /\.sort\(/g,
    '.toSorted(',
    'toSorted is not a function',
  ],
  ['a warning', /$/, '\nconsole.warn("planted")', 'planted'],
  [
    'an unhandled rejection',
    /$/,
    '\nPromise.reject(Error("planted"))',
    'planted',
  ],
  [
    'a class that did not compile',
    '"rounded-card":{',
    '"lost":{',
    'rounded-card did not compile',
  ],
  [
    'NaN in a style',
    '{borderRadius:24}',
    '{borderRadius:NaN}',
    'NaN in borderRadius',
  ],
  ['NaN from a worklet', IN_A_WORKLET, '$&NaN*', 'NaN in transform'],
  [
    "a worklet that needs the app's runtime",
    IN_A_WORKLET,
    '$&window.scale*',
    'window is not defined',
  ],
])('the tour finds %s', (_, original, planted, fault) => {
  const { faults } = tourOf(bundles.android.code.replace(original, planted));
  expect(faults.join('\n')).toContain(fault);
});

test('the Android bytecode is within its budget', () => {
  expect(bundles.android.bytecodeBytes).toBeLessThanOrEqual(3_450_000);
});

test('Settings lists the licence of everything bundled (if not, npm run licences)', () => {
  expect(licences).toEqual(
    licencesFor(PLATFORMS.flatMap(platform => bundles[platform].sources)),
  );
});

test('no library brings a network or runtime permission into an Android release', () => {
  const permissionsIn = manifest =>
    (fs.existsSync(manifest) &&
      readText(manifest).match(/(?<=android\.permission\.)\w+/g)) ||
    [];
  const folders = [
    'android/app',
    ...EXPO_MODULES.map(name => `node_modules/${name}/android`),
    ...libraries.map(library => library.platforms.android.sourceDir),
  ];
  const asked = [
    ...NOTIFEE_PERMISSIONS.split(' '),
    ...folders.flatMap(folder =>
      permissionsIn(`${folder}/src/main/AndroidManifest.xml`),
    ),
  ];
  const removed = permissionsIn('android/app/src/release/AndroidManifest.xml');
  expect(
    new Set(asked.filter(permission => !removed.includes(permission))),
  ).toEqual(
    new Set([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    ]),
  );
});

test("the sensor library's Gradle file is patched", () => {
  expect(
    readText('node_modules/react-native-sensors/android/build.gradle'),
  ).not.toMatch(/jcenter|abiFilters/);
});
