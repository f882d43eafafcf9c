import { MEDAL_BOX, medalShapes } from '../../src/scenery/medals';
import { portraitBox } from '../../src/character/framing';
import { cheers } from '../../src/character/motion/cheers';
import { choreograph } from '../../src/character/motion/choreography';
import { VIEWS } from '../../src/character/motion/stances';
import { moves } from '../../src/content/moves';
import { MOTIF_BOX, motifs } from '../../src/scenery/motifs';
import { poseOf } from '../../src/character/rig/pose';
import {
  WIDGET_BOX,
  widgetGradient,
  widgetShapes,
} from '../../src/scenery/widgetScene';
import { actShapes, figureShapes } from '../../src/character/stills';
import { badges } from '../../src/content/badges';
import { flowers } from '../../src/content/flowers';
import {
  BLOOM_BOX,
  FLOWER_BOX,
  bloomShapes,
  flowerShapes,
} from '../../src/scenery/flowers';
import { items } from '../../src/content/items';
import { keepsakes } from '../../src/content/keepsakes';
import { routines } from '../../src/content/routines';
import { visitors } from '../../src/content/visitors';
import { VISITOR_BOX, visitorShapes } from '../../src/scenery/visitors';
import { STAGE_COUNT } from '../../src/rules/growth';
import { withRests } from '../../src/rules/rests';
import { range } from '../../src/utils/numbers';
import { scenesIn } from './scenes';

const STAGE = 2;

const movesAt = stage => {
  const rested = withRests(routines[0], Object.keys(moves));
  const performed = [...routines, rested].flatMap(routine =>
    choreograph(routine, stage).map((act, index) => ({
      act,
      ...routine.steps[index],
    })),
  );
  return Object.keys(moves).map(key => {
    const { act, cue } = performed.find(step => step.animationKey === key);
    const last = act.phases.findLast(phase => phase.round === 1);
    const moments = [act.keySec, last.startSec + last.sec / 2];
    return {
      caption: cue,
      frames: moments.map(seconds => actShapes(act, stage, {}, seconds)),
      box: act.shot.box,
      size: 170,
    };
  });
};

const widgetsAt = stage => {
  const scenes = ['light', 'dark'].flatMap(scheme =>
    [false, true].map(isDone => ({ stage, scheme, isDone })),
  );
  return {
    caption: `Stage ${stage} on the widget, before and after care`,
    frames: scenes.map(widgetShapes),
    gradients: scenes.map(widgetGradient),
    box: WIDGET_BOX,
    size: 220,
  };
};

export const sheets = {
  'Moves at stage 0': movesAt(0),
  'Moves at stage 5': movesAt(5),
  Stages: range(STAGE_COUNT).map(widgetsAt),
  Cheers: Object.entries(cheers).map(([name, pose]) => ({
    caption: name,
    frames: [0, 5].map(stage => figureShapes(pose, stage)),
    box: portraitBox(5),
    size: 170,
  })),
  'Hours and months': scenesIn('light'),
  'Hours and months in dark': scenesIn('dark'),
  Items: items.map(({ id, slot, name }) => ({
    caption: name,
    frames: Object.values(VIEWS).map(view =>
      figureShapes(poseOf(view), STAGE, { [slot]: id }),
    ),
    box: portraitBox(STAGE),
    size: 120,
  })),
  Flowers: flowers.map(({ id, name }) => ({
    caption: name,
    frames: [flowerShapes(id)],
    box: FLOWER_BOX,
    size: 120,
  })),
  Blooms: flowers.map(({ id, name }) => ({
    caption: name,
    frames: [bloomShapes(id)],
    box: BLOOM_BOX,
    size: 72,
  })),
  Badges: badges.map(badge => ({
    caption: badge.title,
    frames: [medalShapes(badge)],
    box: MEDAL_BOX,
    size: 140,
  })),
  Visitors: visitors.map(({ id, name, meetings }) => ({
    caption: name,
    frames: meetings.map((_, meeting) => visitorShapes(id, meeting)),
    box: VISITOR_BOX,
    size: 120,
  })),
  Keepsakes: keepsakes.map(({ name, motif }) => ({
    caption: name,
    frames: [motifs[motif]],
    box: MOTIF_BOX,
    size: 100,
  })),
};
