const {
  fonts,
  palettes,
  radii,
  typeScale,
  variablesOf,
} = require('./src/constants/tokens');

const px = size => `${size}px`;
const mapEntries = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(convert));
const rootVariables = palette => ({ ':root': variablesOf(palette) });

module.exports = {
  content: ['./App.jsx', './src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: mapEntries(variablesOf(palettes.light), ([variable]) => [
      variable.slice(2),
      `var(${variable})`,
    ]),
    fontFamily: { maru: [fonts.medium], 'maru-bold': [fonts.bold] },
    fontSize: mapEntries(typeScale, ([name, sizes]) => [name, sizes.map(px)]),
    extend: {
      borderRadius: mapEntries(radii, ([name, size]) => [name, px(size)]),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ...rootVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': rootVariables(palettes.dark),
      }),
  ],
};
