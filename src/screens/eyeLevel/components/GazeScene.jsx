import { memo } from 'react';
import { sceneBox } from '../../../character/framing';
import { LOOKING_DOWN, LOOKING_UP } from '../../../character/motion/stances';
import Mebumaru from '../../../components/scene/Mebumaru';
import Scene from '../../../components/scene/Scene';
import { useLook } from '../../../hooks/useLook';

/** `gaze` is a shared value: 0 looks down at the phone, 1 holds it at eye level. */
const GazeScene = ({ gaze }) => {
  const look = useLook();
  return (
    <Scene stage={look.stage} box={sceneBox(look.stage)}>
      <Mebumaru
        {...look}
        pose={LOOKING_DOWN}
        toward={LOOKING_UP}
        share={gaze}
      />
    </Scene>
  );
};

export default memo(GazeScene);
