import Dialog from '../../../components/ui/Dialog';
import Emblem from '../../../components/ui/Emblem';
import Phrases from '../../../components/ui/Phrases';
import { icons } from '../../../constants/icons';
import { player } from '../../../constants/wording/care';
import { safety } from '../../../constants/wording/common';

const StopDialog = ({ onLeave, onGoOn, onDismiss }) => (
  <Dialog
    title={player.stopTitle}
    picture={<Emblem icon={icons.mug} />}
    main={{ label: player.goHome, onPress: onLeave }}
    quiet={{ label: player.goOn, onPress: onGoOn }}
    onDismiss={onDismiss}
  >
    <Phrases isCentered tone="inkSoft">
      {safety.warning}
    </Phrases>
  </Dialog>
);

export default StopDialog;
