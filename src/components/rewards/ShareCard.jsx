import { View } from 'react-native';
import { common } from '../../constants/wording/common';
import { useWindow } from '../../context/display';
import Picture from '../../drawing/Picture';
import { CARD_BOX } from '../../scenery/cardParts';
import Gradient from '../ui/Gradient';
import Labelled from '../ui/Labelled';
import Lettering from './Lettering';

const useCardSize = () => Math.min(useWindow().width - 40, 390);

/** Points to one unit of the card's picture. */
export const useCardUnit = () => useCardSize() / CARD_BOX[2];

/** The square picture that is shared. No theme or text size changes it. */
const ShareCard = ({
  title,
  detail,
  label = `${title} ${detail}`,
  sky,
  shapes,
  children,
  ref,
}) => {
  const size = useCardSize();
  const unit = useCardUnit();
  return (
    <Labelled
      label={label}
      className="self-center overflow-hidden rounded-card"
    >
      <View
        ref={ref}
        collapsable={false}
        className="bg-card"
        style={{ width: size, height: size }}
      >
        <Gradient colors={sky} />
        <Picture shapes={shapes} box={CARD_BOX} size={size} />
        {children}
        <View
          className="absolute"
          style={{ top: 277 * unit, left: 30 * unit, right: 30 * unit }}
        >
          <Lettering size={23 * unit}>{title}</Lettering>
          <View className="flex-row items-center justify-between">
            <Lettering size={11.5 * unit} tone="inkSoft">
              {detail}
            </Lettering>
            <Lettering size={16 * unit} tone="leaf">
              {common.appName}
            </Lettering>
          </View>
        </View>
      </View>
    </Labelled>
  );
};

export default ShareCard;
