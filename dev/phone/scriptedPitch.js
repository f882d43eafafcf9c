const SAMPLE_MS = 50;

// [from this second, this pitch]: flat, raised, a dip out of the band, raised.
const DIP = [
  [0, 0],
  [1, 80],
  [8, 45],
  [11, 80],
];

/** A pitch sensor that reports what it is told to. `null` means no sensor. */
export const createScriptedPitch = () => {
  let readPitch = () => 0;
  let subscribers = 0;

  return {
    isSensing: () => subscribers > 0,

    set: degrees => {
      readPitch = () => degrees;
    },

    playDip: () => {
      const startMs = performance.now();
      readPitch = () =>
        DIP.findLast(
          ([second]) => performance.now() - startMs >= second * 1000,
        )[1];
    },

    subscribe: (onPitch, onError) => {
      const timer = setInterval(
        () => (readPitch() === null ? onError() : onPitch(readPitch())),
        SAMPLE_MS,
      );
      subscribers += 1;
      return () => {
        clearInterval(timer);
        subscribers -= 1;
      };
    },
  };
};
