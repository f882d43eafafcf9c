import Grid from '../../../components/ui/Grid';
import { icons } from '../../../constants/icons';
import { routes } from '../../../constants/routes';
import { titles } from '../../../constants/wording/common';
import { routineById, THOROUGH_ROUTINE_ID } from '../../../content/routines';
import Shortcut from './Shortcut';

const SHORTCUTS = [
  {
    label: routineById(THOROUGH_ROUTINE_ID).title,
    icon: icons.hourglass,
    route: routes.player,
    params: { routineId: THOROUGH_ROUTINE_ID },
  },
  { label: titles.areas, icon: icons.seedling, route: routes.areas },
  { label: titles.eyeLevel, icon: icons.phone, route: routes.eyeLevel },
  {
    label: titles.wardrobe,
    icon: icons.shirt,
    tone: 'petal',
    route: routes.wardrobe,
  },
  {
    label: titles.badges,
    icon: icons.medal,
    tone: 'coin',
    route: routes.badges,
  },
  {
    label: titles.records,
    icon: icons.calendar,
    tone: 'water',
    route: routes.records,
  },
];

const Shortcuts = () => (
  <Grid columns={3}>
    {SHORTCUTS.map(shortcut => (
      <Shortcut key={shortcut.label} {...shortcut} />
    ))}
  </Grid>
);

export default Shortcuts;
