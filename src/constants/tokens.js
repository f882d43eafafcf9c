/** Interface colours by role. Tailwind reads these too, as `bg-card` and so on. */
export const palettes = {
  light: {
    pageTop: '#FCFBF9',
    pageBottom: '#FAF6F0',
    card: '#FFFFFF',
    inset: '#F3F4F6',
    edge: '#E5E7EB',
    ghost: '#C2C7D0',
    ink: '#111827',
    inkSoft: '#4B5563',
    inkMuted: '#636A78',
    leaf: '#2F6F3F',
    leafBright: '#4CAF66',
    leafTint: '#E7F5EC',
    onFill: '#FFFFFF',
    coin: '#9A5B00',
    coinBright: '#F5A623',
    coinTint: '#FFF4E6',
    petal: '#B03A5B',
    petalTint: '#FDE9EE',
    water: '#2B68A8',
    waterTint: '#E6F0FB',
    duskTint: '#F0EAFC',
    danger: '#B91C1C',
    dangerBright: '#EF4444',
    dangerTint: '#FEE2E2',
  },
  dark: {
    pageTop: '#0F172A',
    pageBottom: '#1A3A2A',
    card: '#1E293B',
    inset: '#273549',
    edge: '#334155',
    ghost: '#566680',
    ink: '#F1F5F9',
    inkSoft: '#E2E8F0',
    inkMuted: '#A3B0C2',
    leaf: '#6FCF85',
    leafBright: '#4CAF66',
    leafTint: '#132B1C',
    onFill: '#0B1F12',
    coin: '#FBC565',
    coinBright: '#F5A623',
    coinTint: '#3A2C14',
    petal: '#F9A8BC',
    petalTint: '#3D2030',
    water: '#93C5F5',
    waterTint: '#17304D',
    duskTint: '#2E2850',
    danger: '#F87171',
    dangerBright: '#EF4444',
    dangerTint: '#3B1A1F',
  },
};

/** A palette as the CSS variables behind Tailwind's colours, such as `--ink-soft`. */
export const variablesOf = palette =>
  Object.fromEntries(
    Object.entries(palette).map(([role, color]) => [
      `--${role.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
      color,
    ]),
  );

/** Colours that the drawings share. They are the same in light and dark. */
export const inks = {
  line: '#5B4636',
  cream: '#FFF6E0',
  white: '#FFFFFF',
  blush: '#FFB5AB',
  mouth: '#E9797A',
  stem: palettes.light.leaf,
  foliage: palettes.dark.leaf,
  arrow: '#F08A12',
  air: '#5FA8E8',
  ghost: '#8C9AAB',
  warmth: '#FFC04D',
  wood: '#C99A6B',
  woodLight: '#F0D9B5',
};

/** Each name is also the font's file name and PostScript name. */
export const fonts = {
  medium: 'RoundedMplus1c-Medium',
  bold: 'RoundedMplus1c-Bold',
};

/** Font size and line height, in points. */
export const typeScale = {
  tiny: [11, 16],
  caption: [13, 19],
  body: [15, 23],
  lead: [18, 26],
  cue: [22, 31],
  title: [26, 36],
};

/** Text follows the user's size up to 200 %. Titles stop at 36 points. */
export const largestScaleOf = size => Math.min(2, 36 / typeScale[size][0]);

/** Font size and line height at the user's `fontScale`. */
export const scaledType = (size, fontScale) =>
  typeScale[size].map(
    points => points * Math.min(fontScale, largestScaleOf(size)),
  );

export const radii = { control: 16, card: 24, dialog: 32 };

export const BACKDROP_OPACITY = 0.6;

export const CARD_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.06)';

export const SHARED_CARD_PIXELS = 1200;
