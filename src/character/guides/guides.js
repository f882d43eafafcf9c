import { inks } from '../../constants/tokens';
import { posed, silhouette } from '../../drawing/shapes';
import { bareBodyLayers, phoneLayer, skullLayer } from '../layers';
import { geometryOf } from '../rig/geometry';
import { skeletonOf } from '../rig/skeleton';
import { arrowOf } from './arrows';
import { props } from './props';

const GHOST_LAYERS = [
  ...bareBodyLayers(inks.white, inks.ghost, 1.6),
  ...silhouette([phoneLayer(inks.white)], inks.white, inks.ghost),
  { part: 'head', children: [skullLayer(inks.white, inks.ghost, 1.6)] },
];

const ghostOf = (act, stage) => ({
  at: 'ground',
  shapes: posed(GHOST_LAYERS, geometryOf(act.ready, stage)),
  box: act.shot.box,
  isBehind: true,
  strength: 0.6,
});

const picturesOf = (guide, act, isReversed) => {
  if (typeof guide === 'string') {
    return isReversed ? [] : [props[guide]];
  }
  const sides = guide.paired ? [1, -1] : [act.side === 'left' ? -1 : 1];
  return sides.map(side => ({
    at: guide.at,
    ...arrowOf(guide, side, isReversed),
  }));
};

/** Each guide of the phases once, with the [from, to] seconds in which it shows. */
const phaseGuidesOf = (act, isWanted) => {
  const found = {};
  for (const { guides = [], reverses, startSec, endSec } of act.phases) {
    for (const guide of guides) {
      const key = JSON.stringify([guide, reverses]);
      const { spans } = (found[key] ??= { guide, reverses, spans: [] });
      const fromSec =
        spans.at(-1)?.[1] === startSec ? spans.pop()[0] : startSec;
      spans.push([fromSec, endSec]);
    }
  }
  return Object.values(found)
    .filter(({ spans }) => isWanted(spans))
    .flatMap(({ guide, reverses, spans }) =>
      picturesOf(guide, act, reverses).map(picture => ({ ...picture, spans })),
    );
};

/**
 * What is drawn around めぶまる in an act: a ghost of the starting pose, 右 or 左,
 * props and arrows. Each is a still picture that only fades and slides.
 * Given `atSec`, the guides of other phases are left out.
 */
export const guidesOf = (act, stage, atSec) => {
  const { move, phases, side } = act;
  const isWanted = spans =>
    atSec === undefined ||
    spans.some(([from, to]) => from < atSec && atSec < to);
  const bones = skeletonOf(phases[0].to, stage);
  const throughout = [[phases[2].startSec, phases.at(-1).startSec]];
  const standing = [
    ...(move.hasGhost === false ? [] : [ghostOf(act, stage)]),
    ...[side, ...(move.props ?? [])].flatMap(name => props[name] ?? []),
  ];
  return [
    ...standing.map(picture => ({ ...picture, spans: throughout })),
    ...phaseGuidesOf(act, isWanted),
  ].map(({ at, drift = [0, 0], strength = 1, spans, ...picture }) => ({
    ...picture,
    timing: { origin: bones[at].at, drift, strength, spans },
  }));
};
