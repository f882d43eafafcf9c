// What the struck write does, and whether the process lives to try another.
export const FAULTS = {
  fails: { effect: null, survives: true },
  'is torn': { effect: 'tear', survives: true },
  'is torn by a crash': { effect: 'tear', survives: false },
  'is cut off before it': { effect: null, survives: false },
  'is cut off after it': { effect: 'apply', survives: false },
};

/** Brings `fault` on write number `struck`. `end` mends the storage and counts the writes tried. */
export const strikeWrite = (storage, struck, fault) => {
  const { onWrite } = storage;
  let writes = 0;
  let isDead = false;
  storage.onWrite = write => {
    const isStruck = writes++ === struck;
    if (isStruck) {
      write[fault.effect]?.();
      isDead = !fault.survives;
    }
    if (isStruck || isDead) {
      throw new Error('The write did not finish.');
    }
    onWrite(write);
  };
  return {
    end: () => {
      storage.onWrite = onWrite;
      return writes;
    },
  };
};
