// An iPhone's memory page, the largest that MMKV meets.
const PAGE = 16_384;

const textOf = (entries, enough = Infinity) =>
  Object.values(entries ?? {}).reduce(
    (text, value) => (text.length < enough ? text + value : text),
    '',
  );

/**
 * Storage in memory, with the habits of MMKV's core that docs/storage.md lists.
 * Every change goes through `onWrite`, which a test can replace to fail or tear it.
 */
export const createMemoryStorage = (files = {}) => {
  const disks = {};

  // What MMKV knows of a file besides its entries.
  const diskOf = name =>
    (disks[name] ??= {
      isLocked: false,
      hasFailedToOpen: false,
      written: textOf(files[name]).length,
      lastCompaction: { ...files[name] },
      deadBytes: '',
    });

  const open = name => {
    files[name] ??= {};
    const disk = diskOf(name);
    const entries = () => (disk.hasFailedToOpen ? {} : files[name]);
    const change = (apply, tear = () => {}) =>
      disk.hasFailedToOpen || storage.onWrite({ name, apply, tear });

    const requireOpen = () => {
      if (disk.hasFailedToOpen) {
        throw new Error(`${name} is not open.`);
      }
    };

    const set = (key, value) => {
      requireOpen();
      const old = files[name][key] ?? '';
      change(
        () => {
          files[name][key] = value;
          disk.written += value.length;
          disk.deadBytes = (old + disk.deadBytes).slice(value.length);
        },
        () => (files[name][key] = value.slice(0, 30) + old.slice(30, -1)),
      );
    };

    const clearAll = () =>
      change(
        () => {
          const bytes = textOf(files[name], PAGE) + disk.deadBytes;
          disk.deadBytes = bytes.slice(0, PAGE);
          disk.written = 0;
          disk.lastCompaction = {};
          files[name] = {};
        },
        () => delete files[name][Object.keys(files[name])[0]],
      );

    const trim = () => {
      if (!disk.hasFailedToOpen && disk.written > PAGE) {
        disk.written = textOf(files[name]).length;
        disk.lastCompaction = { ...files[name] };
      }
      disk.hasFailedToOpen = disk.isLocked;
    };

    return {
      getString: key => entries()[key],
      getAllKeys: () => Object.keys(entries()),
      remove: key => change(() => delete files[name][key]),
      decrypt: requireOpen,
      set,
      clearAll,
      trim,
    };
  };

  const storage = {
    files,
    onWrite: ({ apply }) => apply(),
    exists: name => name in files,
    open,
    remove: name => {
      delete files[name];
      delete disks[name];
    },

    /** Keeps a file from opening, until the returned function is called. */
    lock: name => {
      const disk = diskOf(name);
      Object.assign(disk, { isLocked: true, hasFailedToOpen: true });
      return () => (disk.isLocked = false);
    },

    loseCrcFile: name => {
      diskOf(name).deadBytes = storage.bytesOf(name);
      delete files[name];
    },

    /** Leaves a file and its `.crc` in disagreement. */
    cutPower: name => {
      files[name] = { ...diskOf(name).lastCompaction };
    },

    /** All that someone holding the file could read, cleared values included. */
    bytesOf: name => textOf(files[name]) + diskOf(name).deadBytes,
  };
  return storage;
};
