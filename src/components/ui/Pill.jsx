import AppText from './AppText';
import Icon from './Icon';
import Labelled from './Labelled';
import { cardShadow } from './perPlatform';

const Pill = ({ text, label = text, icon, iconTone }) => (
  <Labelled
    label={label}
    className="flex-row items-center gap-1.5 rounded-full bg-card px-3.5 py-1.5"
    style={cardShadow}
  >
    {icon && <Icon icon={icon} tone={iconTone} />}
    <AppText variant="strong">{text}</AppText>
  </Labelled>
);

export default Pill;
