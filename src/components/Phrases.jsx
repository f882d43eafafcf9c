import { useContext } from 'react';
import { View } from 'react-native';
import { phrasesOf } from '../utils/phrases';
import AppText from './AppText';
import { IsLabelled } from './Labelled';

/** Text that wraps between phrases. Phones would break Japanese mid-word. */
const Phrases = ({
  isCentered,
  variant,
  tone,
  className = '',
  children,
  ...props
}) => (
  <View
    accessible={!useContext(IsLabelled)}
    className={`flex-row flex-wrap ${
      isCentered ? 'justify-center' : ''
    } ${className}`}
    {...props}
  >
    {phrasesOf(children).map((phrase, index) => (
      <AppText
        key={index}
        variant={variant}
        tone={tone}
        className={isCentered ? 'max-w-full text-center' : 'max-w-full'}
      >
        {phrase}
      </AppText>
    ))}
  </View>
);

export default Phrases;
