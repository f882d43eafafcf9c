import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { routes } from '../../constants/routes';
import { categoryById, routinesIn } from '../../content/routines';
import RoutineCard from './components/RoutineCard';

const Routines = ({ navigation, route }) => {
  const { categoryId } = route.params;
  return (
    <Screen header={<ScreenHeader title={categoryById(categoryId).title} />}>
      {routinesIn(categoryId).map(routine => (
        <RoutineCard
          key={routine.id}
          routine={routine}
          onPress={() =>
            navigation.navigate(routes.player, { routineId: routine.id })
          }
        />
      ))}
    </Screen>
  );
};

export default Routines;
