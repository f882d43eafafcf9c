import Keepsake from '../../../components/rewards/Keepsake';
import Card from '../../../components/ui/Card';
import Phrases from '../../../components/ui/Phrases';

const KeepsakeTile = ({ keepsake }) => (
  <Card className="grow items-center gap-1 py-3">
    <Keepsake keepsake={keepsake} size={52} />
    <Phrases isCentered variant="label">
      {keepsake.name}
    </Phrases>
  </Card>
);

export default KeepsakeTile;
