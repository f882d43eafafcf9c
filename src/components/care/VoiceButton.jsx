import { memo } from 'react';
import { icons } from '../../constants/icons';
import { voiceWords } from '../../constants/wording/common';
import RoundButton from '../ui/RoundButton';

const VoiceButton = ({ isOn, onPress }) => (
  <RoundButton
    role="switch"
    aria-checked={isOn}
    label={voiceWords.title}
    icon={isOn ? icons.voice : icons.voiceOff}
    tone={isOn ? 'leaf' : 'inkSoft'}
    onPress={onPress}
  />
);

export default memo(VoiceButton);
