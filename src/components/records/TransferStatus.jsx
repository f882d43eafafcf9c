import { transferWords } from '../../constants/wording/transfer';
import { MOST_MEGABYTES } from '../../store/storage/transferFile';
import Note from '../ui/Note';
import { useTapHold } from '../ui/tapGuard';
import ImportDialog from './ImportDialog';
import Waiting from './Waiting';

const PROBLEMS = transferWords.problems(MOST_MEGABYTES);

/** Whatever a `useTransfer` has to show or ask. */
const TransferStatus = ({ transfer }) => {
  const { result, share, confirm, cancel } = transfer;
  const { contents, problem, isImported } = result;

  // A double tap would open two share sheets.
  useTapHold(result);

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
