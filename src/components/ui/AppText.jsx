import { memo, useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { withPhrasesJoined } from '../../utils/phrases';
import { IsLabelled } from './Labelled';
import { VARIANTS } from './textVariants';
import { useFittedType } from './useFittedType';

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

/** Text that wraps between phrases, and is read aloud as it was written. */
const AppText = ({
  variant = 'body',
  tone = 'ink',
  className = '',
  style,
  children,
  ...props
}) => {
  const isSpokenFor = useContext(IsLabelled);
  const text = String(children);
  const shown = withPhrasesJoined(text);
  const { key, ...fitted } = useFittedType(text, VARIANTS[variant].size);
  return (
    <Text
      key={key}
      aria-label={isSpokenFor || shown === text ? undefined : text}
      className={`${VARIANTS[variant].classes} ${TONES[tone]} ${className}`}
      {...fitted}
      style={StyleSheet.compose(fitted.style, style)}
      {...props}
    >
      {shown}
    </Text>
  );
};

export default memo(AppText);
