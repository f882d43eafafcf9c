import { useState } from 'react';
import { sceneBox } from '../../character/framing';
import { WAVING } from '../../character/motion/stances';
import Mebumaru from '../../components/scene/Mebumaru';
import Scene from '../../components/scene/Scene';
import Button from '../../components/ui/Button';
import Headline from '../../components/ui/Headline';
import Note from '../../components/ui/Note';
import Screen from '../../components/ui/Screen';
import { common, safety } from '../../constants/wording/common';
import { useActions } from '../../context/AppContext';
import { useLook } from '../../hooks/useLook';
import SafetyText from './SafetyText';

const FirstNotice = () => {
  const { acknowledgeSafety } = useActions();
  const look = useLook();
  const [isUnsaved, setIsUnsaved] = useState(false);

  const handleAccept = () => setIsUnsaved(!acknowledgeSafety());

  // The button scrolls with the text, so nobody reaches it before the warning.
  return (
    <Screen>
      <Scene
        stage={look.stage}
        box={sceneBox(look.stage)}
        className="mt-2 min-h-24 grow"
      >
        <Mebumaru {...look} pose={WAVING} />
      </Scene>
      <Headline title={safety.greeting} detail={safety.invitation} />
      <SafetyText />
      {isUnsaved && <Note isProblem>{common.notSaved}</Note>}
      <Button label={safety.accept} onPress={handleAccept} />
    </Screen>
  );
};

export default FirstNotice;
