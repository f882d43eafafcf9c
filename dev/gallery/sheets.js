import { MEDAL_BOX, medalShapes } from '../../src/scenery/medals';
import { moveBox, portraitBox } from '../../src/character/framing';
import { choreograph, FACING } from '../../src/character/motion/choreography';
import { moves } from '../../src/content/moves';
import { MOTIF_BOX, motifs } from '../../src/scenery/motifs';
import { poseOf } from '../../src/character/rig/pose';
import { WIDGET_BOX, widgetShapes } from '../../src/scenery/widgetScene';
import { actShapes, figureShapes } from '../../src/character/stills';
import { badges } from '../../src/content/badges';
import { items } from '../../src/content/items';
import { keepsakes } from '../../src/content/keepsakes';
import { routines } from '../../src/content/routines';
import { STAGE_COUNT } from '../../src/rules/growth';
import { range } from '../../src/utils/numbers';

const STAGE = 2;

const performed = routines.flatMap(routine =>
  choreograph(routine, STAGE).map((act, index) => ({
    act,
    ...routine.steps[index],
  })),
);

const moveFigure = key => {
  const { act, cue } = performed.find(step => step.animationKey === key);
  const at = phase => act.cyclesFromSec + act.cycleSec * phase;
  const moments = [at(0.14), act.keySec, at(0.68), at(0.88)].sort(
    (a, b) => a - b,
  );
  return {
    caption: cue,
    frames: moments.map(seconds => actShapes(act, STAGE, {}, seconds)),
    box: moveBox(STAGE),
    size: 124,
  };
};

export const sheets = {
  Moves: Object.keys(moves).map(moveFigure),
  Stages: range(STAGE_COUNT).map(stage => ({
    caption: `Stage ${stage}`,
    frames: [widgetShapes(stage, 'light')],
    box: WIDGET_BOX,
    size: 220,
  })),
  Items: items.map(({ id, slot, name }) => ({
    caption: name,
    frames: Object.values(FACING).map(facing =>
      figureShapes(poseOf({ facing }), STAGE, { [slot]: id }),
    ),
    box: portraitBox(STAGE),
    size: 120,
  })),
  Badges: badges.map(badge => ({
    caption: badge.title,
    frames: [medalShapes(badge)],
    box: MEDAL_BOX,
    size: 140,
  })),
  Keepsakes: keepsakes.map(({ name, motif }) => ({
    caption: name,
    frames: [motifs[motif]],
    box: MOTIF_BOX,
    size: 100,
  })),
};
