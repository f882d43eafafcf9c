import Keepsake from '../../components/rewards/Keepsake';
import Card from '../../components/ui/Card';
import Grid from '../../components/ui/Grid';
import LongGrid from '../../components/ui/LongGrid';
import Page from '../../components/ui/Page';
import Phrases from '../../components/ui/Phrases';
import PictureRow from '../../components/ui/PictureRow';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Section from '../../components/ui/Section';
import { growth } from '../../constants/wording/collection';
import { titles } from '../../constants/wording/common';
import { keepsakeAt, keepsakesUpTo } from '../../content/keepsakes';
import { useSelected } from '../../context/AppContext';
import { STAGE_COUNT, wayToNextLevel } from '../../rules/growth';
import { selectProgress } from '../../store/selectors';
import { range } from '../../utils/numbers';
import KeepsakeTile from './components/KeepsakeTile';
import StageTile from './components/StageTile';

const Growth = () => {
  const progress = useSelected(selectProgress);
  const next = keepsakeAt(progress.level + 1);

  return (
    <Page header={<ScreenHeader title={titles.growth} />}>
      <LongGrid
        data={keepsakesUpTo(progress.level).reverse()}
        columns={3}
        minTileHeight={106}
        minHeightAbove={440}
        keyExtractor={keepsake => keepsake.motif}
        renderTile={keepsake => <KeepsakeTile keepsake={keepsake} />}
      >
        <Section title={growth.stagesTitle}>
          <Grid columns={3}>
            {range(STAGE_COUNT).map(stage => (
              <StageTile key={stage} stage={stage} />
            ))}
          </Grid>
        </Section>
        <Section title={growth.keepsakesTitle}>
          <Phrases variant="caption" tone="inkSoft">
            {next ? growth.keepsakesHelp : growth.allKeepsakes}
          </Phrases>
          {next && (
            <Card className="p-3">
              <PictureRow
                picture={<Keepsake isHidden keepsake={next} size={52} />}
                title={growth.nextKeepsake}
                detail={growth.nextKeepsakeAt(
                  next.level,
                  wayToNextLevel(progress).xpLeft,
                )}
              />
            </Card>
          )}
        </Section>
      </LongGrid>
    </Page>
  );
};

export default Growth;
