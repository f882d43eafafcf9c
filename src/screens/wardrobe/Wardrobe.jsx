import { useCallback, useState } from 'react';
import CoinPill from '../../components/rewards/CoinPill';
import LongGrid from '../../components/ui/LongGrid';
import Note from '../../components/ui/Note';
import Page from '../../components/ui/Page';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Segments from '../../components/ui/Segments';
import { wardrobe } from '../../constants/wording/collection';
import { common, titles } from '../../constants/wording/common';
import { itemsIn, SLOTS } from '../../content/items';
import { useActions, useSelected } from '../../context/AppContext';
import { useIsTextLarge } from '../../context/display';
import { standingOf } from '../../rules/wardrobe';
import { selectRecords } from '../../store/selectors';
import FittingRoom, { useFittingRoomHeight } from './components/FittingRoom';
import ItemTile from './components/ItemTile';
import PurchaseDialog from './components/PurchaseDialog';

const SEGMENTS_HEIGHT = 64;

// Another slot dresses the same tiles, which is quicker than making new ones.
const byPlace = (item, place) => `${place}`;

const Wardrobe = () => {
  const { toggleWorn } = useActions();
  const records = useSelected(selectRecords);
  const [slot, setSlot] = useState(SLOTS[0]);
  const [wanted, setWanted] = useState(null);
  const [isUnsaved, setIsUnsaved] = useState(false);
  const roomHeight = useFittingRoomHeight();
  // With large text the items need all the height, so the room scrolls away.
  const isRoomPinned = !useIsTextLarge();

  const handleWear = useCallback(
    item => setIsUnsaved(!toggleWorn(item)),
    [toggleWorn],
  );

  const renderTile = item => (
    <ItemTile
      item={item}
      standing={standingOf(item, records)}
      onWear={handleWear}
      onTry={setWanted}
    />
  );

  const room = (
    <FittingRoom
      isCovered={wanted !== null}
      className={isRoomPinned ? 'mx-5 mb-2' : ''}
    />
  );

  const header = (
    <>
      <ScreenHeader title={titles.wardrobe}>
        <CoinPill />
      </ScreenHeader>
      {isRoomPinned && room}
    </>
  );

  return (
    <Page
      header={header}
      footer={isUnsaved && <Note isProblem>{common.notSaved}</Note>}
    >
      <LongGrid
        data={itemsIn(slot)}
        columns={3}
        minTileHeight={158}
        minHeightAbove={roomHeight + SEGMENTS_HEIGHT}
        keyExtractor={byPlace}
        renderTile={renderTile}
      >
        {!isRoomPinned && room}
        <Segments
          label={wardrobe.slotsLabel}
          options={SLOTS}
          nameOf={option => wardrobe.slots[option]}
          value={slot}
          onChange={setSlot}
        />
      </LongGrid>
      {wanted && (
        <PurchaseDialog
          item={wanted}
          isTooDear={standingOf(wanted, records) === 'tooDear'}
          onClose={() => setWanted(null)}
        />
      )}
    </Page>
  );
};

export default Wardrobe;
