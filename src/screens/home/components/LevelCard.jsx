import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import Meter from '../../../components/ui/Meter';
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
      className="shrink grow-[99] flex-row items-center gap-2 px-2.5 py-2"
      onPress={onPress}
    >
      <Ring share={share} size={44}>
        <Icon
          icon={isDone ? icons.check : icons.seedling}
          tone="leaf"
          size={18}
        />
      </Ring>
      <View className="shrink grow gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="strong">{level}</AppText>
          <AppText variant="tiny" tone="inkSoft">
            {ahead}
          </AppText>
        </View>
        <Meter share={share} />
      </View>
      <Icon icon={icons.right} tone="inkMuted" size={12} />
    </Card>
  );
};

export default LevelCard;
