import { createMMKV, existsMMKV } from 'react-native-mmkv';

const opened = {};

export const storage = {
  exists: existsMMKV,

  // MMKV's default on a checksum error is to discard the whole file.
  open: id =>
    (opened[id] ??= createMMKV({ id, recoveryStrategy: 'recover-on-error' })),
};
