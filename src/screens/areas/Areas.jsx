import AppText from '../../components/ui/AppText';
import Phrases from '../../components/ui/Phrases';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { routes } from '../../constants/routes';
import { areas } from '../../constants/wording/care';
import { titles } from '../../constants/wording/common';
import { categories, routineById } from '../../content/routines';
import MoveCard from './components/MoveCard';

const Areas = ({ navigation }) => (
  <Screen header={<ScreenHeader title={titles.areas} />}>
    <Phrases tone="inkSoft">{areas.prompt}</Phrases>

    {categories.map(({ id, title, summary, coverRoutineId }) => (
      <MoveCard
        key={id}
        label={`${title} ${summary}`}
        routine={routineById(coverRoutineId)}
        onPress={() => navigation.navigate(routes.routines, { categoryId: id })}
      >
        <AppText variant="cue">{title}</AppText>
        <Phrases variant="caption" tone="inkSoft">
          {summary}
        </Phrases>
      </MoveCard>
    ))}
  </Screen>
);

export default Areas;
