import { NO_PATH } from '../drawing/paths';
import { posed } from '../drawing/shapes';
import { headLayersOf } from './layers';
import { choreograph } from './motion/choreography';
import { UPRIGHT } from './motion/stances';
import { scarves } from './outfits/scarves';
import { geometryOf } from './rig/geometry';
import { sprouts } from './sprouts';
import { actShapes } from './stills';

/* Many of these share a screen, and each path is a native view, so they are spare. */

const STAGE = 1;

const FINE_DETAIL = Object.fromEntries(
  ['farLeg', 'legs', 'bellyPatch', 'innerGlow', 'glints'].map(part => [
    part,
    NO_PATH,
  ]),
);

const FACING_FRONT = { ...geometryOf(UPRIGHT, STAGE), ...FINE_DETAIL };

const headIn = (outfit, ...more) =>
  posed([...headLayersOf(outfit), ...more], FACING_FRONT);

const CLOSE_UPS = {
  color: color => ({
    shapes: headIn(
      { color },
      { part: 'sprout', children: sprouts[STAGE].shapes },
    ),
    box: [-78, -94, 156, 156],
  }),
  scarf: id => ({
    shapes: [...scarves[id].wrap, ...scarves[id].knot],
    box: [-50, -28, 100, 100],
  }),
  glasses: glasses => ({
    shapes: headIn({ glasses }),
    box: [-68, -68, 136, 136],
  }),
};

/** A close-up of an item, as { shapes, box }. */
export const itemStill = ({ id, slot }) => CLOSE_UPS[slot](id);

/** The first move of `routine`, by a めぶまる of the user's colour, as { shapes, box }. */
export const routineStill = (routine, { color }) => {
  const [act] = choreograph(
    { ...routine, steps: [{ ...routine.steps[0], side: 'none' }] },
    STAGE,
  );
  const spare = { ...act, move: { ...act.move, hasGhost: false } };
  return {
    shapes: actShapes(spare, STAGE, { color }, act.keySec, FINE_DETAIL),
    box: act.shot.box,
  };
};
