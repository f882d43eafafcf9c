const { fonts, palettes, radii, typeScale } = require('./src/constants/tokens');

const px = size => `${size}px`;
const kebab = name => name.replace(/[A-Z]/g, '-$&').toLowerCase();
const variable = role => `--${kebab(role)}`;
const mapEntries = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(convert));
const rootVariables = palette => ({
  ':root': mapEntries(palette, ([role, color]) => [variable(role), color]),
});

module.exports = {
  content: ['./App.jsx', './src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: mapEntries(palettes.light, ([role]) => [
      kebab(role),
      `var(${variable(role)})`,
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
