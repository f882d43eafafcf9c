import { boxAround, cutBelow } from '../drawing/boxes';
import { pointAround } from '../drawing/paths';
import { poseAt } from './motion/timeline';
import { girthOf } from './rig/joints';
import { skeletonOf } from './rig/skeleton';
import { sprouts } from './sprouts';

/* A phone repaints the whole of a canvas that changes, so each is cut to fit. */

const discsOf = (pose, stage) => {
  const { pelvis, waist, shoulders, collar, nape, right, left } = skeletonOf(
    pose,
    stage,
  );
  const limbDiscs = ({ elbow, hand, knee, toe }, { fingers }) => [
    [...elbow, 16],
    [...hand, 16 + fingers * 12],
    [...pointAround(...hand, 40 * pose.phone, pose.phoneTilt), 20 * pose.phone],
    [...knee, 18],
    [...toe, 18],
  ];
  return [
    [...pelvis.at, girthOf(pelvis, 53, 48) + pose.belly * 14],
    [...waist.at, girthOf(waist, 50, 44) + pose.breath * 3],
    [collar.at[0], collar.at[1] + 26, girthOf(shoulders, 50, 40)],
    [...nape.at, 21],
    ...limbDiscs(right, pose.right),
    ...limbDiscs(left, pose.left),
  ];
};

/** The smallest canvas that holds the body, below the head, in all of `poses`. */
export const bodyBoxOf = (poses, stage) =>
  boxAround(poses.flatMap(pose => discsOf(pose, stage)));

/** The same for all of an act, less what the desk hides. */
export const actBodyBoxOf = ({ departure, ...act }, stage) => {
  const poses = act.phases
    .filter(({ round = 1 }) => round === 1)
    .flatMap(({ startSec, sec }) =>
      [0, 0.33, 0.5, 0.67].map(share => poseAt([act], startSec + sec * share)),
    );
  const shots = [act.shot, act.shotBefore, departure?.shot ?? act.shot];
  return cutBelow(
    bodyBoxOf([...poses, departure?.pose ?? act.last], stage),
    Math.max(...shots.map(shot => shot.deskY)) + 1,
  );
};

export const HEAD_BOX = [-65, -50, 130, 100];

export const sproutBox = stage => {
  const { height } = sprouts[stage];
  return [-38, -height - 4, 76, height + 8];
};
