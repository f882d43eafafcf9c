import LongGrid from '../../components/ui/LongGrid';
import Page from '../../components/ui/Page';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { routes } from '../../constants/routes';
import { areas } from '../../constants/wording/care';
import { categoryById, routinesAt, routinesIn } from '../../content/routines';
import RoutineCard from './components/RoutineCard';

/** The routines of one area, or those for one place from every area. */
const Routines = ({ navigation, route }) => {
  const { categoryId, place } = route.params;
  const title = place
    ? areas.at(areas.places[place])
    : categoryById(categoryId).title;

  const renderTile = routine => (
    <RoutineCard
      routine={routine}
      onPress={() =>
        navigation.navigate(routes.player, { routineId: routine.id })
      }
    />
  );

  return (
    <Page header={<ScreenHeader title={title} />}>
      <LongGrid
        data={place ? routinesAt(place) : routinesIn(categoryId)}
        columns={1}
        minTileHeight={124}
        renderTile={renderTile}
      />
    </Page>
  );
};

export default Routines;
