import Card from '../../../components/ui/Card';
import CountTile from '../../../components/ui/CountTile';
import { result } from '../../../constants/wording/care';
import { common } from '../../../constants/wording/common';
import FlowerTile from './FlowerTile';

const Gains = ({ reward, flowerId, flowerNumber, finds }) => (
  <Card className="flex-row flex-wrap gap-2 p-2.5">
    <CountTile figure={`+${reward.xp}`} name={result.xp} />
    <CountTile figure={`+${reward.coins}`} name={common.coins} tone="coin" />
    {flowerId && (
      <FlowerTile
        id={flowerId}
        number={flowerNumber}
        isNew={finds.some(find => find.kind === 'flower')}
      />
    )}
  </Card>
);

export default Gains;
