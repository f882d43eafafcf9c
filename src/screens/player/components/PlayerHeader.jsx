import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import { useIsTextLarge, useIsWide } from '../../../context/display';
import Progress from './Progress';
import StopButton from './StopButton';

/** Large text leaves no room here for the title. */
const PlayerHeader = ({ routine: { title, steps }, onStop, ...timing }) => {
  const isTextLarge = useIsTextLarge();
  const isOneRow = useIsWide() || isTextLarge;
  const progress = <Progress steps={steps} {...timing} />;

  return (
    <View className="gap-1 px-5 pb-1 pt-2">
      <View className="flex-row items-center gap-2">
        {!isTextLarge && (
          <AppText role="heading" variant="strong" className="flex-1">
            {title}
          </AppText>
        )}
        {isOneRow && <View className="flex-1">{progress}</View>}
        <StopButton onPress={onStop} />
      </View>
      {!isOneRow && progress}
    </View>
  );
};

export default PlayerHeader;
