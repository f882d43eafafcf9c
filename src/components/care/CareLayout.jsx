import { ScrollView, View } from 'react-native';
import { scaledType } from '../../constants/tokens';
import { voiceWords } from '../../constants/wording/common';
import { useIsTextLarge, useIsWide, useWindow } from '../../context/display';
import Headline from '../ui/Headline';
import Note from '../ui/Note';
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
 * Keeps a session's `picture`, `cue` and controls (the children) in view
 * together. The picture takes the spare room. If there is none, what follows
 * the cue scrolls: the `advice`, any note on the `voice`, then any `aside`.
 */
const CareLayout = ({ picture, voice, cue, advice, aside, children }) => {
  const { fontScale } = useWindow();
  const isTextLarge = useIsTextLarge();
  const classes = useIsWide() ? SIDE_BY_SIDE : STACKED;
  // Large words may wrap, and the picture must not jump when they do.
  const minHeight = isTextLarge
    ? 2 *
      (scaledType('cue', fontScale)[1] + scaledType('caption', fontScale)[1])
    : 0;

  return (
    <View className={`flex-1 pt-1 ${classes.both}`}>
      <View className={classes.picture}>
        {picture}
        <View className="absolute left-2 top-2">
          <VoiceButton voice={voice} />
        </View>
      </View>
      <View className={classes.column}>
        <ScrollView
          tabIndex={0}
          contentContainerClassName="grow justify-center px-5 py-2"
        >
          <Headline title={cue} detail={advice} style={{ minHeight }} />
          {voice.trouble && (
            <View className="pt-2">
              <Note isProblem>{voiceWords.notes[voice.trouble]}</Note>
            </View>
          )}
          {aside && <View className="gap-2 pt-2">{aside}</View>}
        </ScrollView>
        <View className="gap-1 px-5 pb-3">{children}</View>
      </View>
    </View>
  );
};

export default CareLayout;
