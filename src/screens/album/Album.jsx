import { useState } from 'react';
import { View } from 'react-native';
import LongGrid from '../../components/ui/LongGrid';
import Note from '../../components/ui/Note';
import Page from '../../components/ui/Page';
import Pill from '../../components/ui/Pill';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Segments from '../../components/ui/Segments';
import { icons } from '../../constants/icons';
import { routes } from '../../constants/routes';
import { album } from '../../constants/wording/album';
import { titles } from '../../constants/wording/common';
import { FIND_KINDS } from '../../content/finds';
import { useSelected } from '../../context/AppContext';
import { useWindow } from '../../context/display';
import { albumOf } from '../../rules/finds/album';
import { selectFinds } from '../../store/selectors';
import FindTile from './components/FindTile';

const SEGMENTS_HEIGHT = 56;
const COLUMNS = 3;
const LARGEST_PICTURE = 84;

// What a tile's margins and words add to its picture.
const AROUND_PICTURE = { width: 40, height: 63 };

// A kind is explained until this many of it have been found.
const FAMILIAR_COUNT = 3;

const Album = ({ navigation }) => {
  const [kind, setKind] = useState(FIND_KINDS[0]);
  const today = useSelected(state => state.today);
  const entries = albumOf(useSelected(selectFinds), kind, today);
  const count = entries.filter(entry => entry.isFound).length;
  const columnWidth = Math.floor(useWindow().width / COLUMNS);
  const pictureSize = Math.min(
    LARGEST_PICTURE,
    columnWidth - AROUND_PICTURE.width,
  );

  const header = (
    <>
      <ScreenHeader title={titles.album}>
        {count > 0 && (
          <Pill
            text={count}
            label={album.countLabel(album.kinds[kind], count)}
            icon={icons.book}
            iconTone="leaf"
          />
        )}
      </ScreenHeader>
      <View className="px-5 pb-1">
        <Segments
          label={album.kindsLabel}
          options={FIND_KINDS}
          nameOf={option => album.kinds[option]}
          value={kind}
          onChange={setKind}
        />
      </View>
    </>
  );

  const renderTile = entry => (
    <FindTile
      entry={entry}
      pictureSize={pictureSize}
      onPress={() => navigation.navigate(routes.find, { kind, id: entry.id })}
    />
  );

  return (
    <Page header={header}>
      <LongGrid
        key={kind}
        data={entries}
        columns={COLUMNS}
        minTileHeight={pictureSize + AROUND_PICTURE.height}
        minHeightAbove={SEGMENTS_HEIGHT}
        renderTile={renderTile}
      >
        {count < FAMILIAR_COUNT && <Note>{album.introductions[kind]}</Note>}
      </LongGrid>
    </Page>
  );
};

export default Album;
