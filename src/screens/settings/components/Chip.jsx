import AppText from '../../../components/ui/AppText';
import Touchable from '../../../components/ui/Touchable';

const Chip = ({ text, isChosen, ...props }) => (
  <Touchable
    aria-checked={isChosen}
    className={`min-w-11 items-center justify-center rounded-control border-2 border-card ${
      isChosen ? 'bg-leaf' : 'bg-inset'
    }`}
    {...props}
  >
    <AppText variant="strong" tone={isChosen ? 'onFill' : 'inkSoft'}>
      {text}
    </AppText>
  </Touchable>
);

export default Chip;
