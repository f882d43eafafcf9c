const handlers = new Set();

export const BackHandler = {
  addEventListener: (event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  },
};

/** As on Android, the newest handler is asked first. */
export const pressBack = () =>
  [...handlers].reverse().some(handler => handler());
