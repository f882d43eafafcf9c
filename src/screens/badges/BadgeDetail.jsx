import { View } from 'react-native';
import BadgeCard from '../../components/rewards/BadgeCard';
import Medal from '../../components/rewards/Medal';
import ShareButton from '../../components/rewards/ShareButton';
import Card from '../../components/ui/Card';
import Headline from '../../components/ui/Headline';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { badgeWords } from '../../constants/wording/collection';
import { titles } from '../../constants/wording/common';
import { badgeById } from '../../content/badges';
import { useSelected } from '../../context/AppContext';
import { useCardSharing } from '../../hooks/useCardSharing';
import { useEarnedDate } from '../../hooks/useEarnedDate';
import { countToward } from '../../rules/badges';
import BadgeProgress from './components/BadgeProgress';

const BadgeDetail = ({ route }) => {
  const badge = badgeById(route.params.badgeId);
  const isEarned = useEarnedDate(badge) !== null;
  const count = useSelected(state => countToward(badge, state.records));
  const { cardRef, ...sharing } = useCardSharing();
  const footer = isEarned && <ShareButton {...sharing} />;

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
            <Headline
              title={badge.title}
              detail={badgeWords.arrivesAt(badgeWords.condition(badge))}
            />
            <BadgeProgress count={count} threshold={badge.threshold} />
          </Card>
        )}
      </View>
    </Screen>
  );
};

export default BadgeDetail;
