const element = (tag, properties) =>
  Object.assign(document.createElement(tag), properties);

/** A download for the share sheet, and a file input for the picker. */
export const browserFiles = {
  save: ({ name, text }) => {
    const href = URL.createObjectURL(
      new Blob([text], { type: 'application/json' }),
    );
    element('a', { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  open: () =>
    new Promise(resolve =>
      element('input', {
        type: 'file',
        onchange: ({ target }) => resolve(target.files[0]),
        oncancel: () => resolve(null),
      }).click(),
    ),
};
