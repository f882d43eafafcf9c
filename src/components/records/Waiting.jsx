import { transferWords } from '../../constants/wording/transfer';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Labelled from '../ui/Labelled';
import Meter from '../ui/Meter';
import Phrases from '../ui/Phrases';

const Waiting = ({ share }) => {
  useAnnouncement(transferWords.working);
  return (
    <Labelled
      role="progressbar"
      label={transferWords.working}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      className="gap-2 py-2"
    >
      <Phrases isCentered variant="caption" tone="inkSoft">
        {transferWords.working}
      </Phrases>
      <Meter share={share} />
    </Labelled>
  );
};

export default Waiting;
