import { useNavigation } from '@react-navigation/native';
import { icons } from '../../constants/icons';
import { player } from '../../constants/wording/care';
import { common } from '../../constants/wording/common';
import Dialog from '../ui/Dialog';
import Emblem from '../ui/Emblem';
import Note from '../ui/Note';

/** Holds on to a finished session that could not be written. */
const UnsavedSessionDialog = ({ onRetry }) => {
  const navigation = useNavigation();
  return (
    <Dialog
      title={player.finished}
      picture={<Emblem icon={icons.seedling} />}
      main={{ label: common.retry, onPress: onRetry }}
      quiet={{ label: player.leaveUnsaved, onPress: navigation.popToTop }}
      onDismiss={onRetry}
    >
      <Note isProblem>{common.notSaved}</Note>
    </Dialog>
  );
};

export default UnsavedSessionDialog;
