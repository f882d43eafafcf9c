import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Icon from '../../../components/ui/Icon';
import Phrases from '../../../components/ui/Phrases';
import { icons } from '../../../constants/icons';
import { areas } from '../../../constants/wording/care';
import MoveCard from './MoveCard';

const RoutineCard = ({ routine, onPress }) => {
  const { title, durationSec, places } = routine;
  const seconds = areas.seconds(durationSec);
  const label = [
    title,
    seconds,
    ...places.map(place => areas.places[place]),
  ].join(' ');
  return (
    <MoveCard label={label} routine={routine} onPress={onPress}>
      <Phrases variant="strong">{title}</Phrases>
      <AppText variant="strong" tone="leaf">
        {seconds}
      </AppText>
      <View className="flex-row flex-wrap gap-1">
        {places.map(place => (
          <View
            key={place}
            className="flex-row items-center gap-1 rounded-full bg-inset px-2 py-0.5"
          >
            <Icon icon={icons[place]} tone="inkSoft" size={11} />
            <AppText variant="tiny" tone="inkSoft">
              {areas.places[place]}
            </AppText>
          </View>
        ))}
      </View>
    </MoveCard>
  );
};

export default RoutineCard;
