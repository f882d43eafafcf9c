export const TOKYO = 540;

/** The moment at which a clock in the given zone reads `wall`. */
export const momentOf = (wall, utcOffsetMin = TOKYO) => ({
  epochMs: Date.parse(`${wall}Z`) - utcOffsetMin * 60_000,
  utcOffsetMin,
});
