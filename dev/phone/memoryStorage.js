/**
 * Storage in memory. As with MMKV, opening a file creates it. Every change goes
 * through `onWrite`, which a test can replace to fail or tear it.
 */
export const createMemoryStorage = (files = {}) => {
  const storage = {
    files,
    onWrite: ({ apply }) => apply(),
    exists: name => name in files,
    open: name => {
      files[name] ??= {};
      return {
        getString: key => files[name][key],
        getAllKeys: () => Object.keys(files[name]),
        set: (key, value) =>
          storage.onWrite({
            name,
            apply: () => (files[name][key] = value),
            tear: () =>
              (files[name][key] =
                value.slice(0, 30) + (files[name][key] ?? '').slice(30, -1)),
          }),
        clearAll: () =>
          storage.onWrite({
            name,
            apply: () => (files[name] = {}),
            tear: () => delete files[name][Object.keys(files[name])[0]],
          }),
      };
    },
  };
  return storage;
};
