import { useState } from 'react';
import { View } from 'react-native';
import CoinPill from '../../components/rewards/CoinPill';
import Grid from '../../components/ui/Grid';
import Note from '../../components/ui/Note';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Segments from '../../components/ui/Segments';
import { wardrobe } from '../../constants/wording/collection';
import { common, titles } from '../../constants/wording/common';
import { itemsIn, SLOTS } from '../../content/items';
import { useActions, useSelected } from '../../context/AppContext';
import { standingOf } from '../../rules/wardrobe';
import { selectRecords } from '../../store/selectors';
import FittingRoom from './components/FittingRoom';
import ItemTile from './components/ItemTile';
import PurchaseDialog from './components/PurchaseDialog';

const Wardrobe = () => {
  const { toggleWorn } = useActions();
  const records = useSelected(selectRecords);
  const [slot, setSlot] = useState(SLOTS[0]);
  const [wanted, setWanted] = useState(null);
  const [isUnsaved, setIsUnsaved] = useState(false);

  const handlePress = item => {
    if (item.id in records.ownedItems) {
      setIsUnsaved(!toggleWorn(item));
    } else {
      setWanted(item);
    }
  };

  const header = (
    <>
      <ScreenHeader title={titles.wardrobe}>
        <CoinPill />
      </ScreenHeader>
      <View className="px-5 pb-2">
        <FittingRoom outfit={records.outfit} isCovered={wanted !== null} />
      </View>
    </>
  );

  return (
    <Screen
      header={header}
      footer={isUnsaved && <Note isProblem>{common.notSaved}</Note>}
    >
      <Segments
        label={wardrobe.slotsLabel}
        options={SLOTS}
        nameOf={option => wardrobe.slots[option]}
        value={slot}
        onChange={setSlot}
      />
      <Grid key={slot} columns={3} firstRows={1}>
        {itemsIn(slot).map(item => (
          <ItemTile
            key={item.id}
            item={item}
            standing={standingOf(item, records)}
            onPress={() => handlePress(item)}
          />
        ))}
      </Grid>
      {wanted && (
        <PurchaseDialog item={wanted} onClose={() => setWanted(null)} />
      )}
    </Screen>
  );
};

export default Wardrobe;
