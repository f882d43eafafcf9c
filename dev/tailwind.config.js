const { largestScaleOf } = require('../src/constants/tokens');
const appConfig = require('../tailwind.config');

const scaled = name => size =>
  `calc(${size} * min(var(--text-scale, 1), ${largestScaleOf(name)}))`;

// A phone applies the user's text size itself. Here a CSS variable does.
const fontSize = Object.fromEntries(
  Object.entries(appConfig.theme.fontSize).map(([name, sizes]) => [
    name,
    sizes.map(scaled(name)),
  ]),
);

module.exports = {
  ...appConfig,
  theme: { ...appConfig.theme, fontSize },
  // Otherwise fifty unused variables are set on every element, paths included.
  experimental: { optimizeUniversalDefaults: true },
};
