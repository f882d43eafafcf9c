import { View } from 'react-native';
import { useIsWide } from '../../context/display';
import Directions from './Directions';
import VoiceButton from './VoiceButton';

const STACKED = {
  both: '',
  picture: 'mx-5 min-h-44 grow',
  column: 'shrink',
};
const SIDE_BY_SIDE = {
  both: 'flex-row',
  picture: 'mb-3 ml-5 flex-1',
  column: 'w-1/2 min-w-80',
};

/**
 * Keeps a session's `picture`, its `Directions` and its controls (the children)
 * in view together. The picture takes the spare room.
 */
const CareLayout = ({ picture, voice, children, ...directions }) => {
  const classes = useIsWide() ? SIDE_BY_SIDE : STACKED;

  return (
    <View className={`flex-1 pt-1 ${classes.both}`}>
      <View className={classes.picture}>
        {picture}
        <View className="absolute left-2 top-2">
          <VoiceButton isOn={voice.isOn} onPress={voice.toggle} />
        </View>
      </View>
      <View className={classes.column}>
        <Directions voiceTrouble={voice.trouble} {...directions} />
        <View className="gap-1 px-5 pb-3">{children}</View>
      </View>
    </View>
  );
};

export default CareLayout;
