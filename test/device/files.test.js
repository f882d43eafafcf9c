import { NativeModules, Platform } from 'react-native';

const FOLDER = 'file:///cache/transfer/';
const PICKED = Platform.select({
  android: 'content://documents/7',
  ios: 'file:///tmp/Inbox/a.json',
});

const disk = new Map();
const pickFileAsync = jest.fn();
const shared = jest.fn();

class NativePath {
  constructor(uri) {
    this.uri = uri;
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri).length;
  }
  validatePath() {}
  create() {
    disk.set(this.uri, null);
  }
  write(text) {
    disk.set(this.uri, text);
  }
  async text() {
    return disk.get(this.uri);
  }
  delete() {
    disk.forEach((_, uri) => uri.startsWith(this.uri) && disk.delete(uri));
  }
}

// Node's URL has setters that React Native's lacks.
global.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;
global.expo = {
  modules: {
    FileSystem: {
      FileSystemFile: NativePath,
      FileSystemDirectory: NativePath,
      cacheDirectory: 'file:///cache/',
      pickFileAsync,
    },
  },
  EventEmitter: class {},
};
Object.assign(NativeModules, {
  MebukubiPhone: { shareFile: shared },
  ActionSheetManager: {
    showShareActionSheetWithOptions: ({ url }, fail, close) =>
      close(shared(url)),
  },
});

const { files } = require('../../src/device/files');

beforeEach(() => disk.clear());

test('a file is shared under its own name, and only the last stays, until discarded', async () => {
  await files.share({ name: 'one.json', text: '1' });
  await files.share({ name: 'two.json', text: '2' });
  const uri = `${FOLDER}two.json`;
  expect(shared.mock.lastCall).toEqual(
    Platform.select({ android: [uri, 'application/json'], ios: [uri] }),
  );
  expect(Object.fromEntries(disk)).toEqual({ [FOLDER]: null, [uri]: '2' });
  files.discardShared();
  expect(disk.size).toBe(0);
});

test('a picked file is read, and deleted only where it is a copy', async () => {
  disk.set(PICKED, '{}');
  pickFileAsync.mockResolvedValue({ uri: PICKED });
  expect(
    await files.pick(async file => [file.size, await file.text()]),
  ).toEqual([2, '{}']);
  expect(pickFileAsync.mock.lastCall).toMatchObject([{ mimeTypes: ['*/*'] }]);
  expect(disk.has(PICKED)).toBe(Platform.OS === 'android');
});

test('a cancel gives nothing', async () => {
  pickFileAsync.mockRejectedValue(new Error('Cancelled'));
  expect(await files.pick(() => 'read')).toBeNull();
});
