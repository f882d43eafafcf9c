import AppText from '../../components/ui/AppText';
import Phrases from '../../components/ui/Phrases';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Section from '../../components/ui/Section';
import { routes } from '../../constants/routes';
import { areas } from '../../constants/wording/care';
import { titles } from '../../constants/wording/common';
import { categories, routineById } from '../../content/routines';
import MoveCard from './components/MoveCard';
import PlaceChips from './components/PlaceChips';
import RecentRoutines from './components/RecentRoutines';

const Areas = ({ navigation }) => (
  <Screen header={<ScreenHeader title={titles.areas} />}>
    <PlaceChips />
    <RecentRoutines />
    <Section title={areas.prompt}>
      {' '}
      {categories.map(({ id, title, summary, coverRoutineId }) => (
        <MoveCard
          key={id}
          label={`${title} ${summary}`}
          routine={routineById(coverRoutineId)}
          onPress={() =>
            navigation.navigate(routes.routines, { categoryId: id })
          }
        >
          <AppText variant="cue">{title}</AppText>
          <Phrases variant="caption" tone="inkSoft">
            {summary}
          </Phrases>
        </MoveCard>
      ))}
    </Section>
  </Screen>
);

export default Areas;
