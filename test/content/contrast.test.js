import { HOURS } from '../../src/rules/ambience';
import { isSkyDark } from '../../src/scenery/light';
import { cloudShapes, skyGradient } from '../../src/scenery/sky';
import { palettes } from '../../src/constants/tokens';
import { range, sum } from '../../src/utils/numbers';

const luminanceOf = hex =>
  sum(
    hex.match(/\w\w/g).map((pair, channel) => {
      const value = parseInt(pair, 16) / 255;
      const linear =
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
      return linear * [0.2126, 0.7152, 0.0722][channel];
    }),
  );

const contrastOf = colors => {
  const levels = colors.map(color => luminanceOf(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
};

// axe-core cannot judge text on a gradient, so every pairing is checked here.
test.each(Object.entries(palettes))(
  'text has a contrast of 4.5 or more in %s',
  (scheme, palette) => {
    const {
      ink,
      inkSoft,
      inkMuted,
      leaf,
      pageTop,
      pageBottom,
      card,
      inset,
      onFill,
      danger,
    } = palette;
    const cross = (texts, grounds) =>
      texts.flatMap(text => grounds.map(ground => [text, ground]));
    const pairs = [
      ...cross(
        [ink, inkSoft, inkMuted, leaf],
        [pageTop, pageBottom, card, inset],
      ),
      ...['leaf', 'coin', 'petal', 'water', 'danger'].flatMap(tone =>
        cross([ink, inkSoft, palette[tone]], [card, palette[`${tone}Tint`]]),
      ),
      ...cross([onFill], [leaf, danger]),
    ];
    expect(pairs.filter(pair => contrastOf(pair) < 4.5)).toEqual([]);
  },
);

test.each(
  Object.keys(palettes).flatMap(scheme => HOURS.map(hour => [hour, scheme])),
)(
  'text on the sky or a cloud has a contrast of 4.5 or more at %s in %s',
  (hour, scheme) => {
    const { ink } = palettes[isSkyDark(scheme, { hour }) ? 'dark' : 'light'];
    const grounds = range(6).flatMap(stage => [
      ...skyGradient(stage, scheme, { hour }),
      ...cloudShapes(stage, scheme, { hour }).map(({ fill }) => fill),
    ]);
    expect(grounds.filter(ground => contrastOf([ink, ground]) < 4.5)).toEqual(
      [],
    );
  },
);
