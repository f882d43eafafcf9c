import { View } from 'react-native';
import AppText from './AppText';
import { cardShadow } from './perPlatform';
import Touchable from './Touchable';

const Segments = ({ label, options, nameOf, value, onChange }) => (
  <View
    role="radiogroup"
    aria-label={label}
    className="flex-row flex-wrap rounded-control bg-inset p-1"
  >
    {options.map(option => {
      const isChosen = option === value;
      return (
        <Touchable
          key={option}
          role="radio"
          label={nameOf(option)}
          aria-checked={isChosen}
          className={`grow items-center justify-center rounded-xl px-2 ${
            isChosen ? 'bg-card' : 'bg-inset'
          }`}
          style={isChosen && cardShadow}
          onPress={() => onChange(option)}
        >
          <AppText variant="strong" tone={isChosen ? 'leaf' : 'inkMuted'}>
            {nameOf(option)}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

export default Segments;
