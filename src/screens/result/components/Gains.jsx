import Card from '../../../components/ui/Card';
import CountTile from '../../../components/ui/CountTile';
import Grid from '../../../components/ui/Grid';
import { result } from '../../../constants/wording/care';
import { common } from '../../../constants/wording/common';
import OpeningFlower from './OpeningFlower';

const Gains = ({ reward, flowerNumber }) => (
  <Card className="p-2.5">
    <Grid columns={flowerNumber ? 3 : 2} largeTextColumns={2}>
      <CountTile figure={`+${reward.xp}`} name={result.xp} />
      <CountTile figure={`+${reward.coins}`} name={common.coins} tone="coin" />
      {flowerNumber && (
        <CountTile name={result.flower(flowerNumber)} tone="petal">
          <OpeningFlower number={flowerNumber} />
        </CountTile>
      )}
    </Grid>
  </Card>
);

export default Gains;
