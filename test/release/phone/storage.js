const { hostObject } = require('./hermes');
const { version } = require('react-native-nitro-modules/package.json');

/** Nitro, with MMKV's files in memory. */
const createNitro = () => {
  const files = {};
  const mmkv = hostObject({
    existsMMKV: id => id in files,
    createMMKV: ({ id }) => {
      const file = (files[id] ??= new Map());
      return hostObject({
        getString: key => file.get(key),
        getAllKeys: () => [...file.keys()],
        set: (key, value) => file.set(key, value),
        remove: key => file.delete(key),
        clearAll: () => file.clear(),
      });
    },
  });
  return hostObject({ version, createHybridObject: () => mmkv });
};

/** Expo's modules, with files in memory. The picker picks what was last written. */
const createExpo = () => {
  const files = new Map();

  // Compiled subclasses call their parent as a function.
  function Entry(uri) {
    this.uri = uri;
  }
  Entry.prototype = {
    validatePath() {},
    get exists() {
      return files.has(this.uri);
    },
    get size() {
      return Buffer.byteLength(files.get(this.uri));
    },
    create() {
      this.write('');
    },
    write(text) {
      files.set(this.uri, text);
    },
    async text() {
      return files.get(this.uri);
    },
    delete() {
      files.delete(this.uri);
    },
  };

  return {
    modules: {
      ExpoKeepAwake: { activate: async () => {}, deactivate: async () => {} },
      FileSystem: {
        FileSystemFile: Entry,
        FileSystemDirectory: Entry,
        cacheDirectory: 'file:///cache/',
        pickFileAsync: async () => new Entry([...files.keys()].at(-1)),
      },
    },
  };
};

module.exports = { createExpo, createNitro };
