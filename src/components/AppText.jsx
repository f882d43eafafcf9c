import { Text } from 'react-native';

const VARIANTS = {
  title: 'font-maru-bold text-title',
  cue: 'font-maru-bold text-cue',
  heading: 'font-maru-bold text-lead',
  strong: 'font-maru-bold text-body',
  body: 'font-maru text-body',
  label: 'font-maru-bold text-caption',
  caption: 'font-maru text-caption',
  tiny: 'font-maru text-tiny',
};

const TONES = {
  ink: 'text-ink',
  inkSoft: 'text-ink-soft',
  inkMuted: 'text-ink-muted',
  onFill: 'text-on-fill',
  leaf: 'text-leaf',
  coin: 'text-coin',
  petal: 'text-petal',
  water: 'text-water',
  danger: 'text-danger',
};

const AppText = ({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...props
}) => (
  <Text
    className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
    maxFontSizeMultiplier={2}
    {...props}
  />
);

export default AppText;
