import Screen from '../../components/ui/Screen';
import { routes } from '../../constants/routes';
import DailyMinute from './components/DailyMinute';
import Garden from './components/Garden';
import LevelCard from './components/LevelCard';
import Shortcuts from './components/Shortcuts';

const Home = ({ navigation }) => (
  <Screen hero={<Garden />}>
    <LevelCard onPress={() => navigation.navigate(routes.growth)} />
    <DailyMinute />
    <Shortcuts />
  </Screen>
);

export default Home;
