import { View } from 'react-native';
import BadgeCard from '../../components/BadgeCard';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Cue from '../../components/Cue';
import { useCardSharing } from '../../components/hooks/useCardSharing';
import { useEarnedDate } from '../../components/hooks/useEarnedDate';
import Medal from '../../components/Medal';
import Note from '../../components/Note';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { icons } from '../../constants/icons';
import { badgeWords } from '../../constants/wording/collection';
import { titles } from '../../constants/wording/common';
import { badgeById } from '../../content/badges';
import { useSelected } from '../../context/AppContext';
import { countToward } from '../../rules/badges';
import BadgeProgress from './components/BadgeProgress';

const BadgeDetail = ({ route }) => {
  const badge = badgeById(route.params.badgeId);
  const isEarned = useEarnedDate(badge) !== null;
  const count = useSelected(state => countToward(badge, state.records));
  const { cardRef, share, hasFailed } = useCardSharing();

  const footer = isEarned && (
    <>
      {hasFailed && <Note isProblem>{badgeWords.shareFailed}</Note>}
      <Button label={badgeWords.share} icon={icons.share} onPress={share} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={titles.badges} />} footer={footer}>
      <View className="grow justify-center pb-6">
        {isEarned ? (
          <BadgeCard ref={cardRef} badge={badge} />
        ) : (
          <Card className="gap-3 p-5">
            <View className="items-center">
              <Medal isLocked badge={badge} size={160} />
            </View>
            <Cue
              cue={badge.title}
              advice={badgeWords.arrivesAt(badgeWords.condition(badge))}
            />
            <BadgeProgress count={count} threshold={badge.threshold} />
          </Card>
        )}
      </View>
    </Screen>
  );
};

export default BadgeDetail;
