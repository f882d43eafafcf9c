import { memo, useEffect, useMemo } from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Cel from '../drawing/Cel';
import { matrixAt } from '../drawing/matrices';
import Mover from '../drawing/Mover';
import Viewport from '../drawing/Viewport';
import Figure from './Figure';
import { actBodyBoxOf } from './canvases';
import { desks, floorOf } from './guides/furniture';
import Guide from './guides/Guide';
import { guidesOf } from './guides/guides';
import { lastFramedSec, lastMovedSec, poseAt, shotAt } from './motion/timeline';

/**
 * Fills its parent with めぶまる playing a routine's `acts` from `fromSec`, or
 * frozen there. `act` is the one under way.
 */
const Demonstration = ({
  acts,
  act,
  stage,
  outfit,
  fromSec,
  isPlaying,
  isUnseen,
}) => {
  const { keySec } = acts[0];
  const { endSec } = acts.at(-1);
  const guides = useMemo(() => guidesOf(act, stage), [act, stage]);
  const bodyBox = useMemo(() => actBodyBoxOf(act, stage), [act, stage]);
  const seconds = useSharedValue(fromSec);
  const movedSec = useDerivedValue(() => lastMovedSec(acts, seconds.value));
  const pose = useDerivedValue(() => poseAt(acts, movedSec.value));
  const framedSec = useDerivedValue(() => lastFramedSec(acts, seconds.value));
  const shot = useDerivedValue(() => shotAt(acts, framedSec.value));
  const liveBox = useDerivedValue(() => shot.value.box);
  const deskPlace = useDerivedValue(() =>
    matrixAt([0, shot.value.deskY], 0, 1, 1),
  );
  // The lead-in shows where the first move will go.
  const guideSec = useDerivedValue(() =>
    seconds.value < 0 ? keySec : seconds.value,
  );

  useEffect(() => {
    seconds.value = fromSec;
    if (isPlaying) {
      seconds.value = withTiming(endSec, {
        duration: (endSec - fromSec) * 1000,
        easing: Easing.linear,
        // The movement is the instruction, so Reduce Motion leaves it on.
        reduceMotion: ReduceMotion.Never,
      });
    }
  }, [endSec, fromSec, isPlaying, seconds]);

  const renderGuide = (guide, index) => (
    <Guide key={`${act.startSec} ${index}`} guide={guide} seconds={guideSec} />
  );

  return (
    <Viewport box={act.shot.box} liveBox={liveBox} isUnseen={isUnseen}>
      {guides.filter(guide => guide.isBehind).map(renderGuide)}
      <Figure
        stage={stage}
        outfit={outfit}
        pose={pose}
        seconds={seconds}
        felt={act.move.felt}
        bodyBox={bodyBox}
        floor={floorOf(act)}
      />
      <Mover matrix={deskPlace}>
        <Cel {...desks[act.setting]} />
      </Mover>
      {guides.filter(guide => !guide.isBehind).map(renderGuide)}
    </Viewport>
  );
};

export default memo(Demonstration);
