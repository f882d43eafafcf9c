import { readText } from '../../scripts/lib/files';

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
