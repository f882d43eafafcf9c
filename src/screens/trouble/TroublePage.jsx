import { useEffect } from 'react';
import { View } from 'react-native';
import Emblem from '../../components/ui/Emblem';
import Headline from '../../components/ui/Headline';
import Screen from '../../components/ui/Screen';
import { icons } from '../../constants/icons';
import { useDevice } from '../../context/AppContext';

const TroublePage = ({ title, help, children }) => {
  const { system } = useDevice();

  useEffect(() => {
    system.hideSplash();
  }, [system]);

  return (
    <Screen>
      <View className="grow justify-center gap-5 py-8">
        <Emblem icon={icons.seedling} />
        <Headline title={title} detail={help} />
      </View>
      {children}
    </Screen>
  );
};

export default TroublePage;
