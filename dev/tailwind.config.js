const appConfig = require('../tailwind.config');

const scaled = size => `calc(${size} * var(--text-scale, 1))`;

// A phone applies the user's text size itself. Here a CSS variable does.
const fontSize = Object.fromEntries(
  Object.entries(appConfig.theme.fontSize).map(([name, sizes]) => [
    name,
    sizes.map(scaled),
  ]),
);

module.exports = { ...appConfig, theme: { ...appConfig.theme, fontSize } };
