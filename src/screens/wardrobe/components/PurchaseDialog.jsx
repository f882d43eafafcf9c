import { useState } from 'react';
import { sceneBox } from '../../../character/framing';
import { WAVING } from '../../../character/motion/stances';
import { figureShapes } from '../../../character/stills';
import AppText from '../../../components/ui/AppText';
import Dialog from '../../../components/ui/Dialog';
import Meter from '../../../components/ui/Meter';
import Note from '../../../components/ui/Note';
import Phrases from '../../../components/ui/Phrases';
import { radii } from '../../../constants/tokens';
import { wardrobe } from '../../../constants/wording/collection';
import { common } from '../../../constants/wording/common';
import { useActions, useSelected } from '../../../context/AppContext';
import { useIsTextLarge } from '../../../context/display';
import Picture from '../../../drawing/Picture';
import { useLook } from '../../../hooks/useLook';
import { wearing } from '../../../rules/wardrobe';
import { WALL_COLOR } from '../../../scenery/fittingRoom';
import { selectProgress } from '../../../store/selectors';
import { useFittingRoomHeight } from './FittingRoom';

const GROUND = { backgroundColor: WALL_COLOR, borderRadius: radii.card };

const Shortfall = ({ price, coins }) => (
  <>
    <Phrases isCentered variant="caption" tone="inkSoft">
      {wardrobe.standings.tooDear}
    </Phrases>
    <Meter share={coins / price} className="mx-8" />
    <AppText variant="strong" tone="coin" className="text-center">
      {wardrobe.shortBy(price - coins)}
    </AppText>
  </>
);

/** Tries an item on, and offers it to someone who has the coins. */
const PurchaseDialog = ({ item, isTooDear, onClose }) => {
  const { purchase } = useActions();
  const { stage, outfit } = useLook();
  const { coins } = useSelected(selectProgress);
  const [isUnsaved, setIsUnsaved] = useState(false);
  const height = useFittingRoomHeight() * (useIsTextLarge() ? 0.75 : 1);

  const handleConfirm = () => (purchase(item) ? onClose() : setIsUnsaved(true));

  return (
    <Dialog
      title={(isTooDear ? wardrobe.triedOn : wardrobe.question)(item.name)}
      picture={
        <Picture
          shapes={figureShapes(WAVING, stage, wearing(outfit, item))}
          box={sceneBox(stage)}
          height={height}
          style={GROUND}
        />
      }
      main={{
        label: wardrobe.confirm,
        disabled: isTooDear,
        onPress: handleConfirm,
      }}
      quiet={{
        label: isTooDear ? wardrobe.later : common.cancel,
        onPress: onClose,
      }}
    >
      {isTooDear ? (
        <Shortfall price={item.price} coins={coins} />
      ) : (
        <Phrases isCentered tone="inkSoft">
          {wardrobe.cost(item.price, coins - item.price)}
        </Phrases>
      )}
      {isUnsaved && <Note isProblem>{common.notSaved}</Note>}
    </Dialog>
  );
};

export default PurchaseDialog;
