import AppText from './AppText';
import Labelled from './Labelled';
import { TINTS } from './tints';

/** A figure, or a picture given as children, over its name. */
const CountTile = ({ figure = '', name, tone = 'leaf', children }) => (
  <Labelled
    label={`${name} ${figure}`.trim()}
    className={`grow items-center justify-center rounded-control px-1 py-2 ${TINTS[tone]}`}
  >
    {children ?? (
      <AppText variant="title" tone={tone}>
        {figure}
      </AppText>
    )}
    <AppText variant="caption" tone="inkSoft" className="text-center">
      {name}
    </AppText>
  </Labelled>
);

export default CountTile;
