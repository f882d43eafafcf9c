import { View } from 'react-native';
import FindPicture from '../../components/rewards/FindPicture';
import ShareButton from '../../components/rewards/ShareButton';
import Card from '../../components/ui/Card';
import Headline from '../../components/ui/Headline';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { album } from '../../constants/wording/album';
import { monthsOf } from '../../content/finds';
import { useSelected } from '../../context/AppContext';
import { useIsTextLarge } from '../../context/display';
import { useCardSharing } from '../../hooks/useCardSharing';
import { entryOf } from '../../rules/finds/album';
import { selectFinds } from '../../store/selectors';
import FindCard from './components/FindCard';
import Memories from './components/Memories';

const FindDetail = ({ route }) => {
  const entry = entryOf(useSelected(selectFinds), route.params);
  const { cardRef, ...sharing } = useCardSharing();
  // The card tells all of a flower or a season, but its words do not grow.
  const hasMemories = useIsTextLarge() || entry.kind === 'visitor';

  return (
    <Screen
      header={<ScreenHeader title={album.kinds[entry.kind]} />}
      footer={entry.isFound && <ShareButton {...sharing} />}
    >
      <View className="grow justify-center gap-3 pb-6">
        {entry.isFound ? (
          <>
            <FindCard ref={cardRef} entry={entry} />
            {hasMemories && <Memories entry={entry} />}
          </>
        ) : (
          <Card className="gap-3 p-5">
            <FindPicture isHidden find={entry} size={180} />
            <Headline
              title={album.unknown}
              detail={album.hints[entry.kind](album.months(monthsOf(entry)))}
            />
          </Card>
        )}
      </View>
    </Screen>
  );
};

export default FindDetail;
