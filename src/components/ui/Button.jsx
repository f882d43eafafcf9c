import AppText from './AppText';
import Icon from './Icon';
import { useCompactVariant } from './textVariants';
import Touchable from './Touchable';

const KINDS = {
  main: { surface: 'min-h-14 bg-leaf', tone: 'onFill', variant: 'heading' },
  danger: { surface: 'min-h-14 bg-danger', tone: 'onFill', variant: 'heading' },
  soft: {
    surface: 'min-h-14 border border-leaf-bright bg-leaf-tint',
    tone: 'leaf',
    variant: 'strong',
  },
  small: { surface: 'bg-leaf-tint', tone: 'leaf', variant: 'strong' },
  quiet: { surface: '', tone: 'inkSoft', variant: 'strong' },
  disabled: {
    surface: 'min-h-14 bg-inset',
    tone: 'inkMuted',
    variant: 'heading',
  },
};

/** One that `isSquare` has a small label under its icon, to fit beside things. */
const Button = ({
  label,
  icon,
  kind = 'main',
  isSquare,
  disabled,
  className = '',
  onPress,
}) => {
  const { surface, tone, variant } = KINDS[disabled ? 'disabled' : kind];
  const rowVariant = useCompactVariant(variant, 'strong');
  const shape = isSquare ? 'h-16 w-[68px] gap-1' : 'flex-row gap-2 px-3 py-2';
  return (
    <Touchable
      label={label}
      disabled={disabled}
      className={`items-center justify-center rounded-control ${shape} ${surface} ${className}`}
      onPress={onPress}
    >
      {icon && <Icon icon={icon} tone={tone} />}
      <AppText
        variant={isSquare ? 'label' : rowVariant}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;
