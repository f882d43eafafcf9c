import Icon from './Icon';
import { cardShadow } from './perPlatform';
import Touchable from './Touchable';

const RoundButton = ({ icon, tone = 'inkSoft', disabled, ...props }) => (
  <Touchable
    className="w-11 items-center justify-center rounded-full bg-card"
    style={!disabled && cardShadow}
    disabled={disabled}
    {...props}
  >
    <Icon icon={icon} tone={disabled ? 'edge' : tone} size={18} />
  </Touchable>
);

export default RoundButton;
