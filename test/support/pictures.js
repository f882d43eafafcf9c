import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import LinearGradient from 'react-native-linear-gradient';
import { Path } from 'react-native-svg';
import { bodyColors } from '../../src/character/outfits/colors';
import { glasses } from '../../src/character/outfits/glasses';
import { scarves } from '../../src/character/outfits/scarves';
import { sprouts } from '../../src/character/sprouts';
import { figureShapes } from '../../src/character/stills';
import { landShapes } from '../../src/scenery/land';
import { skyGradient, skyShapes } from '../../src/scenery/sky';
import { range } from '../../src/utils/numbers';
import { ambienceAt } from './ambience';
import { momentOf } from './testPhone';

/*
 * Reads what is drawn on the screen in view, or inside one `scope` of it, and
 * recognises it by the art modules' own shapes. A redraw changes no test.
 */

const STAGES = range(sprouts.length);

let scheme;

/** Sets the phone to 'light' or 'dark', before the app is opened. */
export const setScheme = chosen => {
  scheme = chosen;
  useColorScheme.mockReturnValue(chosen);
};

beforeEach(() => setScheme('light'));

const isUnseen = ({ type, props }) =>
  (type === 'RNSScreen' && props['aria-hidden']) ||
  props.jestAnimatedStyle?.value.opacity === 0;

const propsOfEach = (type, scope = screen.UNSAFE_root) =>
  typeof scope === 'string' || isUnseen(scope)
    ? []
    : [
        ...(scope.type === type ? [scope.props] : []),
        ...scope.children.flatMap(child => propsOfEach(type, child)),
      ];

const pathsOf = shapes =>
  shapes.flatMap(shape => (shape.children ? pathsOf(shape.children) : shape));

const painted = ({ d, fill, stroke }) => `${fill} ${stroke} ${d}`;

/** A shape that is wanted twice must be there twice. */
const hasAll = (paths, shapes, keyOf = painted) => {
  const unmatched = paths.map(keyOf);
  return (
    shapes.length > 0 &&
    pathsOf(shapes).every(path => {
      const index = unmatched.indexOf(keyOf(path));
      return index >= 0 && unmatched.splice(index, 1);
    })
  );
};

/** Every path, as the latest frame of any animation left it. */
export const drawn = scope =>
  propsOfEach(Path, scope).map(({ d, fill, stroke, jestAnimatedProps }) => ({
    d: jestAnimatedProps?.value.d ?? d,
    fill,
    stroke,
  }));

/** Where the latest frame put each canvas that moves as a whole. */
export const placings = scope =>
  propsOfEach('View', scope).flatMap(
    ({ jestAnimatedStyle }) => jestAnimatedStyle?.value.transform ?? [],
  );

export const isDrawn = (shapes, scope) => hasAll(drawn(scope), shapes);

export const isSilhouette = (shapes, scope) =>
  hasAll(drawn(scope), shapes, path => path.d) && !isDrawn(shapes, scope);

/** The stages and the items that めぶまる is drawn with. */
export const looksDrawn = scope => {
  const paths = drawn(scope);
  const idsIn = (art, isThere) =>
    Object.keys(art).filter(id => isThere(art[id]));
  return {
    stages: STAGES.filter(stage => hasAll(paths, sprouts[stage].shapes)),
    items: [
      ...idsIn(bodyColors, color => paths.some(({ fill }) => fill === color)),
      ...idsIn(scarves, ({ wrap, knot }) => hasAll(paths, [...wrap, ...knot])),
      ...idsIn(glasses, ({ shapes }) => hasAll(paths, shapes)),
    ],
  };
};

/** The stages whose colours of the sky are drawn. */
export const skiesDrawn = (scope, ambience) => {
  const gradients = propsOfEach(LinearGradient, scope).map(({ colors }) =>
    colors.join(),
  );
  return STAGES.filter(stage =>
    gradients.includes(skyGradient(stage, scheme, ambience).join()),
  );
};

/** The stages whose land is drawn under the colours of their sky. */
const landsDrawn = (scope, ambience) =>
  skiesDrawn(scope, ambience).filter(stage =>
    isDrawn(landShapes(stage, scheme, ambience), scope),
  );

/** The stages whose whole scene is drawn, as it is when the clock reads `wall`. */
export const scenesDrawn = (scope, wall = '2027-03-10T09:00') => {
  const ambience = ambienceAt(momentOf(wall));
  return landsDrawn(scope, ambience).filter(stage =>
    isDrawn(skyShapes(stage, scheme, ambience), scope),
  );
};

/** The shapes of めぶまる in `pose` that a blink leaves alone. */
export const steadyShapes = (pose, { stage, outfit }) => {
  const moved = pathsOf(figureShapes({ ...pose, lids: 0.9 }, stage, outfit));
  return pathsOf(figureShapes(pose, stage, outfit)).filter(path =>
    hasAll(moved, [path]),
  );
};

/** How full each bar is, in whole percent. */
export const barsDrawn = scope =>
  propsOfEach('View', scope)
    .filter(({ className, style }) => className && /%$/.test(style?.width))
    .map(({ style }) => Math.round(parseFloat(style.width)));

/** How full each ring is, in whole percent. */
export const ringsDrawn = scope =>
  propsOfEach(CircularProgress, scope).map(({ fill }) => Math.round(fill));
