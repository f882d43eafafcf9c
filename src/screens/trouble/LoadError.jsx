import { useState } from 'react';
import EraseDialog from '../../components/records/EraseDialog';
import TransferStatus from '../../components/records/TransferStatus';
import Button from '../../components/ui/Button';
import Note from '../../components/ui/Note';
import { common, trouble } from '../../constants/wording/common';
import { transferWords } from '../../constants/wording/transfer';
import { useActions } from '../../context/AppContext';
import { useTransfer } from '../../hooks/useTransfer';
import TroublePage from './TroublePage';

const LoadError = () => {
  const { refresh } = useActions();
  const transfer = useTransfer();
  const [hasRetried, setHasRetried] = useState(false);
  const [isAsking, setIsAsking] = useState(false);

  const handleRetry = () => {
    refresh();
    setHasRetried(true);
  };

  return (
    <TroublePage title={trouble.notLoaded} help={trouble.notLoadedHelp}>
      {hasRetried && <Note isProblem>{trouble.stillNotLoaded}</Note>}
      <TransferStatus transfer={transfer} />
      <Button label={common.retry} onPress={handleRetry} />
      <Button
        kind="soft"
        label={transferWords.open.label}
        onPress={transfer.open}
      />
      <Button
        kind="quiet"
        label={trouble.startOver}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <EraseDialog onCancel={() => setIsAsking(false)} />}
    </TroublePage>
  );
};

export default LoadError;
