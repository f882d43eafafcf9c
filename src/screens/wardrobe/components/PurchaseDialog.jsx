import { useState } from 'react';
import Dialog from '../../../components/ui/Dialog';
import Note from '../../../components/ui/Note';
import Phrases from '../../../components/ui/Phrases';
import { wardrobe } from '../../../constants/wording/collection';
import { common } from '../../../constants/wording/common';
import { useActions, useSelected } from '../../../context/AppContext';
import { wearing } from '../../../rules/wardrobe';
import { selectRecords } from '../../../store/selectors';
import FittingRoom from './FittingRoom';

const PurchaseDialog = ({ item, onClose }) => {
  const { purchase } = useActions();
  const { outfit, progress } = useSelected(selectRecords);
  const [isUnsaved, setIsUnsaved] = useState(false);

  const handleConfirm = () => (purchase(item) ? onClose() : setIsUnsaved(true));

  return (
    <Dialog
      title={wardrobe.question(item.name)}
      picture={<FittingRoom outfit={wearing(outfit, item)} />}
      main={{ label: wardrobe.confirm, onPress: handleConfirm }}
      quiet={{ onPress: onClose }}
    >
      <Phrases isCentered tone="inkSoft">
        {wardrobe.cost(item.price, progress.coins - item.price)}
      </Phrases>
      {isUnsaved && <Note isProblem>{common.notSaved}</Note>}
    </Dialog>
  );
};

export default PurchaseDialog;
