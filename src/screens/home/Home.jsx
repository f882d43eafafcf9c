import { View } from 'react-native';
import Screen from '../../components/ui/Screen';
import { icons } from '../../constants/icons';
import { routes } from '../../constants/routes';
import { titles } from '../../constants/wording/common';
import { useIsTextLarge } from '../../context/display';
import DailyMinute from './components/DailyMinute';
import Garden from './components/Garden';
import LevelCard from './components/LevelCard';
import Shortcut from './components/Shortcut';
import Shortcuts from './components/Shortcuts';

const Home = ({ navigation }) => {
  // Large text fills the screen, so the main action comes first.
  const isTextLarge = useIsTextLarge();
  return (
    <Screen hero={<Garden />}>
      {isTextLarge && <DailyMinute />}
      <View className={`gap-2 ${isTextLarge ? '' : 'flex-row'}`}>
        <LevelCard onPress={() => navigation.navigate(routes.growth)} />
        <Shortcut label={titles.album} icon={icons.book} route={routes.album} />
      </View>
      {!isTextLarge && <DailyMinute />}
      <Shortcuts />
    </Screen>
  );
};

export default Home;
