const ignore = () => {};

export const exportFrom = async ({ phone }, store) => {
  expect(await store.actions.exportRecords(ignore)).toEqual({});
  return phone.sharedFiles.at(-1).text;
};

/** Picks `text` and confirms it. Gives the result of the last step taken. */
export const importInto = async (
  { phone },
  store,
  text,
  onProgress = ignore,
) => {
  phone.setPickedFile({ name: 'any name', text });
  const picked = await store.actions.pickRecords(ignore);
  return picked.contents
    ? store.actions.importRecords(picked.contents, onProgress)
    : picked;
};

/** All that a store can show, or null. Which sessions ride in the records does not show. */
export const lifeIn = ({ getState, actions }) =>
  getState().isLoaded
    ? {
        ...getState().records,
        unloggedSessions: undefined,
        sessions: actions.listMonths().flatMap(actions.readMonth),
      }
    : null;
