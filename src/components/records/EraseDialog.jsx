import { useState } from 'react';
import { icons } from '../../constants/icons';
import { erasing } from '../../constants/wording/common';
import { useActions } from '../../context/AppContext';
import Dialog from '../ui/Dialog';
import Emblem from '../ui/Emblem';
import Note from '../ui/Note';
import Phrases from '../ui/Phrases';
import { useTapHold } from '../ui/tapGuard';

const EraseDialog = ({ onCancel }) => {
  const { eraseEverything } = useActions();
  const [status, setStatus] = useState('asking');
  const isWorking = status === 'working';

  useTapHold(isWorking);

  // Years of files take a while to wipe, and nothing is drawn meanwhile.
  const handleErase = () => {
    setStatus('working');
    setTimeout(() => eraseEverything() || setStatus('failed'));
  };

  return (
    <Dialog
      title={erasing.question}
      picture={<Emblem icon={icons.bin} tone="danger" />}
      main={{
        kind: 'danger',
        label: isWorking ? erasing.working : erasing.confirm,
        disabled: isWorking,
        onPress: handleErase,
      }}
      quiet={{ onPress: onCancel }}
    >
      <Phrases isCentered tone="inkSoft">
        {erasing.consequence}
      </Phrases>
      {status === 'failed' && <Note isProblem>{erasing.failed}</Note>}
    </Dialog>
  );
};

export default EraseDialog;
