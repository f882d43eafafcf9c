import Card from '../../../components/ui/Card';
import Grid from '../../../components/ui/Grid';
import Tally from '../../../components/ui/Tally';
import { result } from '../../../constants/wording/care';
import { common } from '../../../constants/wording/common';
import OpeningFlower from './OpeningFlower';

const Gains = ({ reward, flowerNumber }) => (
  <Card className="p-2.5">
    <Grid columns={flowerNumber ? 3 : 2} largeTextColumns={2}>
      <Tally figure={`+${reward.xp}`} name={result.xp} />
      <Tally figure={`+${reward.coins}`} name={common.coins} tone="coin" />
      {flowerNumber && (
        <Tally name={result.flower(flowerNumber)} tone="petal">
          <OpeningFlower number={flowerNumber} />
        </Tally>
      )}
    </Grid>
  </Card>
);

export default Gains;
