import { useState } from 'react';
import { icons } from '../../constants/icons';
import { erasing } from '../../constants/wording/common';
import { useActions } from '../../context/AppContext';
import Dialog from '../ui/Dialog';
import Emblem from '../ui/Emblem';
import Note from '../ui/Note';
import Phrases from '../ui/Phrases';

const EraseDialog = ({ onCancel }) => {
  const { eraseEverything } = useActions();
  const [hasFailed, setHasFailed] = useState(false);

  const handleErase = () => setHasFailed(!eraseEverything());

  return (
    <Dialog
      title={erasing.question}
      picture={<Emblem icon={icons.bin} tone="danger" />}
      main={{ kind: 'danger', label: erasing.confirm, onPress: handleErase }}
      quiet={{ onPress: onCancel }}
    >
      <Phrases isCentered tone="inkSoft">
        {erasing.consequence}
      </Phrases>
      {hasFailed && <Note isProblem>{erasing.failed}</Note>}
    </Dialog>
  );
};

export default EraseDialog;
