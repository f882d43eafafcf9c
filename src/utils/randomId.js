const randomDigit = (lowest, count) =>
  (lowest + Math.floor(Math.random() * count)).toString(16);

/** A version 4 UUID. React Native has no `crypto`, and these guard nothing. */
export const randomId = () =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, mark =>
    mark === 'x' ? randomDigit(0, 16) : randomDigit(8, 4),
  );
