import { memo } from 'react';
import { home } from '../../src/constants/wording/care';
import { useScheme } from '../../src/context/display';
import Picture from '../../src/drawing/Picture';
import {
  WIDGET_BOX,
  widgetGradient,
  widgetShapes,
} from '../../src/scenery/widgetScene';
import { dateOf } from '../../src/utils/calendar';
import { localClock } from '../phone/standInDevice';

const Scene = memo(({ stage, isDone, size }) => {
  const scene = { stage, isDone, scheme: useScheme() };
  return (
    <div
      role="img"
      aria-label={isDone ? 'After care' : 'Before care'}
      style={{ background: `linear-gradient(${widgetGradient(scene)})` }}
    >
      <Picture shapes={widgetShapes(scene)} box={WIDGET_BOX} size={size} />
    </div>
  );
});

/** The widget as it is now, and beside it, smaller, its other picture. */
const WidgetPicture = ({ snapshot, onTap }) => {
  const { neckStage, streak, lastCareDate, updatedAt } = snapshot;
  const isDone = lastCareDate === dateOf(localClock.at(Date.parse(updatedAt)));
  return (
    <div className="widget">
      <button aria-label="Widget" onClick={onTap}>
        <Scene stage={neckStage} isDone={isDone} size={140} />
        <span>{home.streak(streak)}</span>
      </button>
      <figure>
        <Scene stage={neckStage} isDone={!isDone} size={84} />
        <figcaption>{isDone ? 'From midnight' : 'After care'}</figcaption>
      </figure>
    </div>
  );
};

export default WidgetPicture;
