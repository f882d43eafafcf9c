import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Button from '../../../components/ui/Button';
import Labelled from '../../../components/ui/Labelled';
import { icons } from '../../../constants/icons';
import { routes } from '../../../constants/routes';
import { home } from '../../../constants/wording/care';
import { dailyRoutineOn } from '../../../content/routines';
import { useSelected } from '../../../context/AppContext';

const DailyMinute = () => {
  const navigation = useNavigation();
  const { id, title, theme } = useSelected(state =>
    dailyRoutineOn(state.today),
  );

  // The likeliest tap opens the costliest screen, so it is made ready beforehand.
  useEffect(() => {
    if (navigation.isFocused()) {
      navigation.preload(routes.player, { routineId: id });
    }
  }, [id, navigation]);

  return (
    <View className="flex-row flex-wrap-reverse rounded-control bg-leaf-tint">
      <Labelled
        label={`${home.themeIs} ${theme}`}
        className="min-w-28 grow items-center justify-center px-3 py-1"
      >
        <AppText variant="tiny" tone="inkSoft">
          {home.themeIs}
        </AppText>
        <AppText variant="strong" tone="leaf">
          {theme}
        </AppText>
      </Labelled>
      <Button
        label={title}
        icon={icons.play}
        className="grow-[99]"
        onPress={() => navigation.navigate(routes.player, { routineId: id })}
      />
    </View>
  );
};

export default DailyMinute;
