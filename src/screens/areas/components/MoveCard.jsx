import { View } from 'react-native';
import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import { TINTS } from '../../../components/ui/tints';
import { icons } from '../../../constants/icons';
import { useIsTextLarge } from '../../../context/display';
import MoveThumbnail from './MoveThumbnail';

const AREA_TONES = {
  neck: 'leaf',
  shoulders: 'coin',
  posture: 'water',
  rest: 'dusk',
  habit: 'petal',
};

const MoveCard = ({ routine, children, ...card }) => {
  const isStacked = useIsTextLarge();
  return (
    <Card
      className={`gap-3 p-2.5 ${
        isStacked ? 'items-start' : 'flex-row items-center'
      }`}
      {...card}
    >
      <MoveThumbnail
        routine={routine}
        className={TINTS[AREA_TONES[routine.category]]}
      />
      <View className="max-w-full shrink grow gap-1">{children}</View>
      {!isStacked && <Icon icon={icons.right} tone="inkMuted" size={13} />}
    </Card>
  );
};

export default MoveCard;
