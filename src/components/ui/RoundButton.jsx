import { cardShadow } from '../../constants/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

const RoundButton = ({ icon, disabled, ...props }) => (
  <Touchable
    className="w-11 items-center justify-center rounded-full bg-card"
    style={!disabled && cardShadow}
    disabled={disabled}
    {...props}
  >
    <Icon icon={icon} tone={disabled ? 'edge' : 'inkSoft'} size={18} />
  </Touchable>
);

export default RoundButton;
