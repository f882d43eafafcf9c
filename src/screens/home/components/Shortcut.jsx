import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/ui/Card';
import IconCircle from '../../../components/ui/IconCircle';
import Phrases from '../../../components/ui/Phrases';

const Shortcut = ({ label, icon, tone, route, params }) => {
  const navigation = useNavigation();
  return (
    <Card
      label={label}
      className="min-w-16 grow items-center gap-0.5 py-1.5"
      onPress={() => navigation.navigate(route, params)}
    >
      <IconCircle icon={icon} tone={tone} />
      <Phrases isCentered variant="label">
        {label}
      </Phrases>
    </Card>
  );
};

export default Shortcut;
