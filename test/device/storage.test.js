import { storage } from '../../src/device/storage';

const mockFactory = {
  getBaseDirectory: () => 'Documents/mmkv',
  getAppGroupDirectory: () => undefined,
  initializeMMKV: () => {},
  existsMMKV: id => id === 'records-a',
  createMMKV: jest.fn(() => ({})),
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockFactory },
}));

// MMKV swaps itself for a mock when it sees Jest's variable.
beforeEach(() => jest.replaceProperty(process, 'env', { NODE_ENV: 'test' }));

test('a file is opened once, in the private folder, to recover and not to discard', () => {
  expect([storage.exists('records-a'), storage.exists('records-b')]).toEqual([
    true,
    false,
  ]);
  expect(storage.open('records-a')).toBe(storage.open('records-a'));
  expect(mockFactory.createMMKV.mock.calls).toEqual([
    [{ id: 'records-a', recoveryStrategy: 'recover-on-error' }],
  ]);
});
