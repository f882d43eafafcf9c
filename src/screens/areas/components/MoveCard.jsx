import { View } from 'react-native';
import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import { TINTS } from '../../../components/ui/tints';
import { icons } from '../../../constants/icons';
import { useIsTextLarge } from '../../../context/display';
import Picture from '../../../drawing/Picture';

const AREA_TONES = {
  neck: 'leaf',
  shoulders: 'coin',
  posture: 'water',
  rest: 'dusk',
  habit: 'petal',
};

/** A `still` of a move on the tint of its `area`, beside some words. */
const MoveCard = ({ area, still, children, ...card }) => {
  const isStacked = useIsTextLarge();
  return (
    <Card
      className={`gap-3 p-2.5 ${
        isStacked ? 'items-start' : 'flex-row items-center'
      }`}
      {...card}
    >
      <View
        className={`overflow-hidden rounded-control ${TINTS[AREA_TONES[area]]}`}
      >
        <Picture {...still} preserveAspectRatio="xMidYMax meet" size={104} />
      </View>
      <View className="max-w-full shrink grow gap-1">{children}</View>
      {!isStacked && <Icon icon={icons.right} tone="inkMuted" size={13} />}
    </Card>
  );
};

export default MoveCard;
