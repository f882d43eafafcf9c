import Picture from '../../src/drawing/Picture';
import { skyGradient } from '../../src/scenery/sky';
import { WIDGET_BOX, widgetShapes } from '../../src/scenery/widgetScene';
import { home } from '../../src/constants/wording/care';

const WidgetPicture = ({ snapshot: { neckStage, streak }, onTap }) => (
  <button
    aria-label="Widget"
    className="widget"
    style={{
      background: `linear-gradient(${skyGradient(neckStage, 'light')})`,
    }}
    onClick={onTap}
  >
    <Picture
      shapes={widgetShapes(neckStage, 'light')}
      box={WIDGET_BOX}
      size={140}
    />
    <span>{home.streak(streak)}</span>
  </button>
);

export default WidgetPicture;
