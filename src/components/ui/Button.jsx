import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const KINDS = {
  main: { surface: 'min-h-14 bg-leaf', tone: 'onFill', variant: 'heading' },
  danger: { surface: 'min-h-14 bg-danger', tone: 'onFill', variant: 'heading' },
  soft: {
    surface: 'min-h-14 border border-leaf-bright bg-leaf-tint',
    tone: 'leaf',
    variant: 'strong',
  },
  quiet: { surface: '', tone: 'inkSoft', variant: 'strong' },
};

const Button = ({ label, icon, kind = 'main', className = '', onPress }) => {
  const { surface, tone, variant } = KINDS[kind];
  return (
    <Touchable
      label={label}
      className={`flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${surface} ${className}`}
      onPress={onPress}
    >
      {icon && <Icon icon={icon} tone={tone} />}
      <AppText variant={variant} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;
