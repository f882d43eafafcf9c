import { sceneBox } from '../../../character/framing';
import Mebumaru from '../../../character/Mebumaru';
import { LOOKING_DOWN, LOOKING_UP } from '../../../character/motion/stances';
import Scene from '../../../components/scene/Scene';
import { useIsLive } from '../../../hooks/useIsLive';
import { useLook } from '../../../hooks/useLook';

/** `gaze` is a shared value: 0 looks down at the phone, 1 holds it at eye level. */
const GazeScene = ({ gaze }) => {
  const look = useLook();
  const isLive = useIsLive();
  return (
    <Scene stage={look.stage} box={sceneBox(look.stage)}>
      <Mebumaru
        {...look}
        pose={LOOKING_DOWN}
        toward={LOOKING_UP}
        share={gaze}
        isLive={isLive}
      />
    </Scene>
  );
};

export default GazeScene;
