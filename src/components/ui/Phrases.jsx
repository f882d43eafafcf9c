import { sentencesOf } from '../../utils/phrases';
import AppText from './AppText';

/** Running text, set a sentence to a line when it is long. */
const Phrases = ({ isCentered, className = '', children, ...props }) => (
  <AppText
    className={`${isCentered ? 'text-center' : ''} ${className}`}
    {...props}
  >
    {sentencesOf(children).join('\n')}
  </AppText>
);

export default Phrases;
