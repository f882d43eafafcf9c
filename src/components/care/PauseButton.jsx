import { memo } from 'react';
import { icons } from '../../constants/icons';
import { common } from '../../constants/wording/common';
import Button from '../ui/Button';
import { useTapHold } from '../ui/tapGuard';

const PauseButton = ({ status, send, ...button }) => {
  const isPaused = status === 'paused';
  useTapHold(isPaused);

  return isPaused ? (
    <Button
      label={common.resume}
      icon={icons.play}
      onPress={() => send('resume')}
      {...button}
    />
  ) : (
    <Button
      kind="soft"
      label={common.pause}
      icon={icons.pause}
      onPress={() => send('pause')}
      {...button}
    />
  );
};

export default memo(PauseButton);
