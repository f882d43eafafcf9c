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
import { useCardSharing } from '../../hooks/useCardSharing';
import { entryOf } from '../../rules/finds/album';
import { selectFinds } from '../../store/selectors';
import FindCard from './components/FindCard';
import Memories from './components/Memories';

const FindDetail = ({ route }) => {
  const entry = entryOf(useSelected(selectFinds), route.params);
  const { cardRef, ...sharing } = useCardSharing();

  return (
    <Screen
      header={<ScreenHeader title={album.kinds[entry.kind]} />}
      footer={entry.isFound && <ShareButton {...sharing} />}
    >
      {entry.isFound ? (
        <>
          <FindCard ref={cardRef} entry={entry} />
          <Memories entry={entry} />
        </>
      ) : (
        <View className="grow justify-center pb-6">
          <Card className="gap-3 p-5">
            <FindPicture isHidden find={entry} size={180} />
            <Headline
              title={album.unknown}
              detail={album.hints[entry.kind](album.months(monthsOf(entry)))}
            />
          </Card>
        </View>
      )}
    </Screen>
  );
};

export default FindDetail;
