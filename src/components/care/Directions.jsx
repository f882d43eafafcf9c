import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { scaledType } from '../../constants/tokens';
import { voiceWords } from '../../constants/wording/common';
import { useIsTextLarge, useWindow } from '../../context/display';
import Headline from '../ui/Headline';
import Note from '../ui/Note';

/** The `cue`, and then what scrolls if room runs out: `advice`, any note on the voice, any `aside`. */
const Directions = ({ cue, advice, voiceTrouble, aside }) => {
  const { fontScale } = useWindow();
  // Large words may wrap, and the picture must not jump when they do.
  const minHeight = useIsTextLarge()
    ? 2 *
      (scaledType('cue', fontScale)[1] + scaledType('caption', fontScale)[1])
    : 0;

  return (
    <ScrollView
      tabIndex={0}
      contentContainerClassName="grow justify-center px-5 py-2"
    >
      <Headline title={cue} detail={advice} style={{ minHeight }} />
      {voiceTrouble && (
        <View className="pt-2">
          <Note isProblem>{voiceWords.notes[voiceTrouble]}</Note>
        </View>
      )}
      {aside && <View className="gap-2 pt-2">{aside}</View>}
    </ScrollView>
  );
};

export default memo(Directions);
