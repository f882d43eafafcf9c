import { useContext } from 'react';
import { View } from 'react-native';
import { phrasesOf, sentencesOf } from '../../utils/phrases';
import AppText from './AppText';
import { IsLabelled } from './Labelled';

/** Text that wraps between phrases. Phones would break Japanese mid-word. */
const Phrases = ({ isCentered, variant, tone, children, ...props }) => (
  <View accessible={!useContext(IsLabelled)} {...props}>
    {sentencesOf(children).map((sentence, row) => (
      <View
        key={row}
        className={`flex-row flex-wrap ${isCentered ? 'justify-center' : ''}`}
      >
        {phrasesOf(sentence).map((phrase, index) => (
          <AppText
            key={index}
            variant={variant}
            tone={tone}
            className={`max-w-full ${isCentered ? 'text-center' : ''}`}
          >
            {phrase}
          </AppText>
        ))}
      </View>
    ))}
  </View>
);

export default Phrases;
