import { icons } from '../../constants/icons';
import { common } from '../../constants/wording/common';
import Button from '../ui/Button';

const PauseButton = ({ playback, send }) =>
  playback.status === 'paused' ? (
    <Button
      label={common.resume}
      icon={icons.play}
      onPress={() => send('resume')}
    />
  ) : (
    <Button
      kind="soft"
      label={common.pause}
      icon={icons.pause}
      onPress={() => send('pause')}
    />
  );

export default PauseButton;
