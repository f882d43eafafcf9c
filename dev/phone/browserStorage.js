import { storage } from '../../src/device/storage';

let names = null;

// MMKV's web twin lists every key for each name, and a sweep asks for thousands.
// This lists them once for each turn of the event loop.
const mayExist = name => {
  if (!names) {
    names = new Set(Object.keys(localStorage).map(key => key.split('\\')[0]));
    Promise.resolve().then(() => (names = null));
  }
  return names.has(name);
};

export const browserStorage = {
  exists: name => mayExist(name) && storage.exists(name),
  remove: name => mayExist(name) && storage.remove(name),
  open: name => {
    names?.add(name);
    return storage.open(name);
  },
};
