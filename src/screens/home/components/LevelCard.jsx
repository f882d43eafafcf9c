import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import Meter from '../../../components/ui/Meter';
import Phrases from '../../../components/ui/Phrases';
import Ring from '../../../components/ui/Ring';
import { icons } from '../../../constants/icons';
import { home } from '../../../constants/wording/care';
import { common } from '../../../constants/wording/common';
import { useSelected } from '../../../context/AppContext';
import { wayToNextLevel } from '../../../rules/growth';
import { selectIsDoneToday, selectProgress } from '../../../store/selectors';

const LevelCard = ({ onPress }) => {
  const progress = useSelected(selectProgress);
  const isDone = useSelected(selectIsDoneToday);
  const { share, xpLeft } = wayToNextLevel(progress);
  const level = common.level(progress.level);
  const ahead = xpLeft ? home.toNextLevel(xpLeft) : home.topLevel;

  return (
    <Card
      label={[level, ahead, ...(isDone ? [home.doneToday] : [])].join(' ')}
      className="flex-row items-center gap-3 px-4 py-2.5"
      onPress={onPress}
    >
      <Ring share={share} size={48}>
        <Icon icon={icons.seedling} tone="leaf" size={18} />
      </Ring>
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="strong">{level}</AppText>
          <AppText variant="caption" tone="inkSoft">
            {ahead}
          </AppText>
        </View>
        <Meter share={share} />
        {isDone && (
          <View className="flex-row items-center gap-1">
            <Icon icon={icons.check} tone="leaf" size={11} />
            <Phrases variant="tiny" tone="leaf" className="flex-1">
              {home.doneToday}
            </Phrases>
          </View>
        )}
      </View>
      <Icon icon={icons.right} tone="inkMuted" size={12} />
    </Card>
  );
};

export default LevelCard;
