import fs from 'node:fs';
import { inProject, readText } from '../../scripts/lib/files';
import {
  linkedPackages,
  nativeLibraries,
} from '../../scripts/lib/nativeLibraries';
import { terms, works } from '../../src/content/data/licences.json';

const REACT_NATIVE = inProject('node_modules/react-native');
const DEPENDENCY =
  /(?<=^\s*(?:implementation|api|runtimeOnly|\w+\.dependency)[ (]).+/gm;

// These are npm packages, which are listed under their own names.
const FROM_NPM =
  /com\.facebook\.react:react-|["'](React|RCT[A-Z]|RN|Expo)|react-native-|workletsProject/;

const declaredIn = folder =>
  ['.', 'android', 'apple', 'ios', 'ReactAndroid']
    .map(part => `${folder}/${part}`)
    .filter(fs.existsSync)
    .flatMap(part => fs.readdirSync(part).map(file => `${part}/${file}`))
    .filter(file => /\/build\.gradle(\.kts)?$|\.podspec$/.test(file))
    .flatMap(file => readText(file).match(DEPENDENCY) ?? []);

test('each dependency in a Gradle file or podspec is among the native libraries', () => {
  const declared = [
    ...[inProject('android/app'), REACT_NATIVE, ...linkedPackages()].flatMap(
      declaredIn,
    ),
    ...fs
      .readdirSync(`${REACT_NATIVE}/third-party-podspecs`)
      .filter(file => /^(?!React).*podspec$/.test(file)),
  ].filter(line => !FROM_NPM.test(line));
  const missingFrom = list =>
    declared.filter(line => !list.some(one => one.declaredAs.test(line)));

  expect(missingFrom(nativeLibraries)).toEqual([]);
  expect(
    missingFrom(nativeLibraries.filter(({ name }) => name !== 'MMKV')),
  ).toEqual([
    expect.stringContaining('MMKVCore'),
    expect.stringContaining(':mmkv:'),
  ]);
});

test.each([
  ['@notifee/react-native', 'END OF TERMS AND CONDITIONS'],
  ['expo-font', 'THE SOFTWARE IS PROVIDED "AS IS"'],
  ['MMKV', 'developed by the OpenSSL Project'],
])('%s is listed with its full terms', (name, words) => {
  const { licences } = works.find(work => work.name === name);
  expect(licences.flatMap(licence => terms[licence]).join(' ')).toContain(
    words,
  );
});

test.each([
  ['expo-modules-jsi/apple/scripts/build-xcframework.sh', '-quiet'],
  ['react-native-modal/dist/modal.js', 'InteractionManager'],
])('%s is patched to do without %s', (file, word) => {
  expect(readText(`node_modules/${file}`)).not.toContain(word);
});

test('Bundler is held to a Ruby and a json that CocoaPods runs on', () => {
  expect(readText('Gemfile').split('\n')).toEqual(
    expect.arrayContaining(['ruby ">= 3.1"', "gem 'json', '< 3'"]),
  );
});
