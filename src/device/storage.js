import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';

const opened = {};

export const storage = {
  exists: existsMMKV,

  // Never for a file that exists: MMKV would free an instance that is still in use.
  remove: deleteMMKV,

  // MMKV's default on a checksum error is to discard the whole file.
  open: id =>
    (opened[id] ??= createMMKV({ id, recoveryStrategy: 'recover-on-error' })),
};
