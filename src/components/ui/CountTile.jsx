import AppText from './AppText';
import Labelled from './Labelled';
import { TINTS } from './tints';

/** A figure over its name. */
const CountTile = ({ figure, name, tone = 'leaf', className = '' }) => (
  <Labelled
    label={`${name} ${figure}`}
    className={`grow items-center justify-center rounded-control px-1 py-2 ${TINTS[tone]} ${className}`}
  >
    <AppText variant="title" tone={tone}>
      {figure}
    </AppText>
    <AppText variant="caption" tone="inkSoft" className="text-center">
      {name}
    </AppText>
  </Labelled>
);

export default CountTile;
