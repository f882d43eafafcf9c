import Button from '../../components/ui/Button';
import Screen from '../../components/ui/Screen';
import { icons } from '../../constants/icons';
import { routes } from '../../constants/routes';
import { DAILY_ROUTINE_ID, routineById } from '../../content/routines';
import Garden from './components/Garden';
import LevelCard from './components/LevelCard';
import Shortcuts from './components/Shortcuts';

const Home = ({ navigation }) => (
  <Screen hero={<Garden />}>
    <LevelCard onPress={() => navigation.navigate(routes.growth)} />
    <Button
      label={routineById(DAILY_ROUTINE_ID).title}
      icon={icons.play}
      onPress={() =>
        navigation.navigate(routes.player, { routineId: DAILY_ROUTINE_ID })
      }
    />
    <Shortcuts />
  </Screen>
);

export default Home;
