import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import { icons } from '../../../constants/icons';
import { routes } from '../../../constants/routes';
import { areas } from '../../../constants/wording/care';

const PlaceChips = () => {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(areas.places).map(([place, name]) => (
        <Card
          key={place}
          label={name}
          className="grow flex-row items-center justify-center gap-1.5 px-3"
          onPress={() => navigation.navigate(routes.routines, { place })}
        >
          <Icon icon={icons[place]} tone="leaf" size={14} />
          <AppText variant="strong">{name}</AppText>
        </Card>
      ))}
    </View>
  );
};

export default PlaceChips;
