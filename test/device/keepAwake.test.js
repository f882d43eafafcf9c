const holdAndRelease = modules => {
  jest.resetModules();
  global.expo = { modules, EventEmitter: class {} };
  require('../../src/device/keepAwake').keepAwake.hold()();
};

const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

test('the screen is released with the tag that it was held with', () => {
  const ExpoKeepAwake = { activate: jest.fn(), deactivate: jest.fn() };
  holdAndRelease({ ExpoKeepAwake });
  expect(ExpoKeepAwake.activate.mock.calls).toEqual([['care']]);
  expect(ExpoKeepAwake.deactivate.mock.calls).toEqual([['care']]);
});

test('a missing native side costs only a warning', () => {
  holdAndRelease({});
  expect(warn).toHaveBeenCalledWith(
    'Could not keep the screen on.',
    expect.any(Error),
  );
});
