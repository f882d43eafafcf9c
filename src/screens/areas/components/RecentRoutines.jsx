import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import Phrases from '../../../components/ui/Phrases';
import Section from '../../../components/ui/Section';
import Touchable from '../../../components/ui/Touchable';
import { icons } from '../../../constants/icons';
import { routes } from '../../../constants/routes';
import { areas } from '../../../constants/wording/care';
import { routineById } from '../../../content/routines';
import { useSelected } from '../../../context/AppContext';

const RecentRoutines = () => {
  const navigation = useNavigation();
  const ids = useSelected(state => state.records.tallies.recentRoutines);
  const routines = ids.flatMap(id => routineById(id) ?? []);

  return (
    routines.length > 0 && (
      <Section title={areas.recent}>
        <Card className="px-4 py-1">
          {routines.map(({ id, title, durationSec }) => (
            <Touchable
              key={id}
              label={`${title} ${areas.seconds(durationSec)}`}
              className="flex-row items-center gap-3 py-1"
              onPress={() =>
                navigation.navigate(routes.player, { routineId: id })
              }
            >
              <Icon icon={icons.play} tone="leaf" size={13} />
              <Phrases variant="strong" className="flex-1">
                {title}
              </Phrases>
              <AppText variant="caption" tone="inkSoft">
                {areas.seconds(durationSec)}
              </AppText>
            </Touchable>
          ))}
        </Card>
      </Section>
    )
  );
};

export default RecentRoutines;
