import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/ui/Card';
import Grid from '../../../components/ui/Grid';
import IconCircle from '../../../components/ui/IconCircle';
import Phrases from '../../../components/ui/Phrases';
import { icons } from '../../../constants/icons';
import { routes } from '../../../constants/routes';
import { titles } from '../../../constants/wording/common';
import { routineById, THOROUGH_ROUTINE_ID } from '../../../content/routines';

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

const Shortcuts = () => {
  const navigation = useNavigation();
  return (
    <Grid columns={3}>
      {SHORTCUTS.map(({ label, icon, tone, route, params }) => (
        <Card
          key={label}
          label={label}
          className="grow items-center gap-0.5 py-2"
          onPress={() => navigation.navigate(route, params)}
        >
          <IconCircle icon={icon} tone={tone} />
          <Phrases isCentered variant="label">
            {label}
          </Phrases>
        </Card>
      ))}
    </Grid>
  );
};

export default Shortcuts;
