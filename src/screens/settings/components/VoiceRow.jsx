import { useState } from 'react';
import { View } from 'react-native';
import Note from '../../../components/ui/Note';
import { icons } from '../../../constants/icons';
import { voiceWords } from '../../../constants/wording/common';
import { settingsWords } from '../../../constants/wording/settings';
import { useSpoken, useVoice } from '../../../hooks/useVoice';
import Row from './Row';

const NOTES = { ...voiceWords.notes, missing: settingsWords.addVoice };

const VoiceRow = () => {
  const { isOn, canSpeak, trouble, toggle } = useVoice();
  const [isTouched, setIsTouched] = useState(false);

  useSpoken(voiceWords.sample, { isHeard: canSpeak && isTouched });

  const handlePress = () => {
    setIsTouched(true);
    toggle();
  };

  return (
    <>
      <Row
        icon={icons.voice}
        title={voiceWords.title}
        isOn={isOn}
        onPress={handlePress}
      />
      {trouble && (
        <View className="pb-2">
          <Note isProblem>{NOTES[trouble]}</Note>
        </View>
      )}
    </>
  );
};

export default VoiceRow;
