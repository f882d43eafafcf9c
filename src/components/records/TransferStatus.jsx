import { transferWords } from '../../constants/wording/transfer';
import { MOST_MEGABYTES } from '../../store/storage/transferFile';
import Note from '../ui/Note';
import ImportDialog from './ImportDialog';
import Waiting from './Waiting';

const PROBLEMS = transferWords.problems(MOST_MEGABYTES);

/** Whatever a `useTransfer` has to show or ask. */
const TransferStatus = ({ transfer }) => {
  const { contents, share, problem, isImported, confirm, cancel } = transfer;
  return contents ? (
    <ImportDialog
      records={contents.records}
      share={share}
      onConfirm={confirm}
      onCancel={cancel}
    />
  ) : (
    <>
      {share !== null && <Waiting share={share} />}
      {problem && <Note isProblem>{PROBLEMS[problem]}</Note>}
      {isImported && <Note>{transferWords.done}</Note>}
    </>
  );
};

export default TransferStatus;
