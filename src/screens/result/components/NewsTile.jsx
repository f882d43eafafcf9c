import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Labelled from '../../../components/ui/Labelled';
import Touchable from '../../../components/ui/Touchable';
import { result } from '../../../constants/wording/care';

/** A row of the news, or half of one. With `onShare` it is a button. */
const NewsTile = ({ picture, title, detail, isHalf, onShare }) => {
  const Surface = onShare ? Touchable : Labelled;
  const caption = onShare ? result.shareOne(detail) : detail;
  return (
    <Surface
      label={`${title} ${caption}`}
      className={`flex-row items-center p-1 ${
        isHalf ? 'w-1/2 grow gap-1.5' : 'w-full gap-3'
      }`}
      onPress={onShare}
    >
      {picture}
      <View className="flex-1">
        <AppText variant={isHalf ? 'label' : 'strong'}>{title}</AppText>
        <AppText
          variant={isHalf ? 'tiny' : 'caption'}
          tone={onShare ? 'leaf' : 'inkSoft'}
          className={onShare ? 'underline' : ''}
        >
          {caption}
        </AppText>
      </View>
    </Surface>
  );
};

export default NewsTile;
