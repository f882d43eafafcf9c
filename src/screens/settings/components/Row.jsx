import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Icon from '../../../components/ui/Icon';
import IconCircle from '../../../components/ui/IconCircle';
import Labelled from '../../../components/ui/Labelled';
import Phrases from '../../../components/ui/Phrases';
import Touchable from '../../../components/ui/Touchable';
import { icons } from '../../../constants/icons';
import { useIsTextLarge } from '../../../context/display';

const LAYOUT = 'flex-row items-center gap-3 py-2';

// The whole row is the switch, so this only shows its position.
const Knob = ({ isOn }) => (
  <View
    className={`w-14 rounded-full p-1 ${
      isOn ? 'items-end bg-leaf' : 'items-start bg-ink-muted'
    }`}
  >
    <View className="h-6 w-6 rounded-full bg-card" />
  </View>
);

/** Shows a `value`, or is a switch when given `isOn`, or else leads somewhere. */
const Row = ({ icon, tone, title, value, isOn, onPress }) => {
  const isTextLarge = useIsTextLarge();
  const isSwitch = isOn !== undefined;
  const name = (
    <>
      {!isTextLarge && <IconCircle icon={icon} tone={tone} />}
      <Phrases variant="strong" tone={tone} className="flex-1">
        {title}
      </Phrases>
    </>
  );

  return value ? (
    <Labelled label={`${title} ${value}`} className={LAYOUT}>
      {name}
      <AppText tone="inkSoft">{value}</AppText>
    </Labelled>
  ) : (
    <Touchable
      label={title}
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isOn}
      className={LAYOUT}
      onPress={onPress}
    >
      {name}
      {isSwitch ? (
        <Knob isOn={isOn} />
      ) : (
        <Icon icon={icons.right} tone="inkMuted" size={13} />
      )}
    </Touchable>
  );
};

export default Row;
