import { routineStill } from '../../../character/thumbnails';
import AppText from '../../../components/ui/AppText';
import Phrases from '../../../components/ui/Phrases';
import { areas } from '../../../constants/wording/care';
import { useLook } from '../../../hooks/useLook';
import MoveCard from './MoveCard';

const RoutineCard = ({ routine, onPress }) => {
  const { outfit } = useLook();
  const { title, durationSec, places } = routine;
  const seconds = areas.seconds(durationSec);
  const where = places.map(place => areas.places[place]).join('・');
  return (
    <MoveCard
      label={`${title} ${seconds} ${where}`}
      area={routine.category}
      still={routineStill(routine, outfit)}
      onPress={onPress}
    >
      <Phrases variant="strong">{title}</Phrases>
      <AppText variant="strong" tone="leaf">
        {seconds}
      </AppText>
      <AppText variant="caption" tone="inkSoft">
        {where}
      </AppText>
    </MoveCard>
  );
};

export default RoutineCard;
