import { coverStill } from '../../character/areaCovers';
import AppText from '../../components/ui/AppText';
import LongGrid from '../../components/ui/LongGrid';
import Page from '../../components/ui/Page';
import Phrases from '../../components/ui/Phrases';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Section from '../../components/ui/Section';
import { routes } from '../../constants/routes';
import { areas } from '../../constants/wording/care';
import { titles } from '../../constants/wording/common';
import { categories } from '../../content/routines';
import { useSelected } from '../../context/AppContext';
import { useLook } from '../../hooks/useLook';
import MoveCard from './components/MoveCard';
import PlaceChips from './components/PlaceChips';
import RecentRoutines from './components/RecentRoutines';

const CHIPS_AND_PROMPT_HEIGHT = 96;
const HEIGHT_PER_RECENT = 60;

const Areas = ({ navigation }) => {
  const { outfit } = useLook();
  const recentCount = useSelected(
    state => state.records.tallies.recentRoutines.length,
  );

  const renderTile = ({ id, title, summary }) => (
    <MoveCard
      label={`${title} ${summary}`}
      area={id}
      still={coverStill(id, outfit)}
      onPress={() => navigation.navigate(routes.routines, { categoryId: id })}
    >
      <AppText variant="cue">{title}</AppText>
      <Phrases variant="caption" tone="inkSoft">
        {summary}
      </Phrases>
    </MoveCard>
  );

  return (
    <Page header={<ScreenHeader title={titles.areas} />}>
      <LongGrid
        data={categories}
        columns={1}
        minTileHeight={124}
        minHeightAbove={
          CHIPS_AND_PROMPT_HEIGHT + recentCount * HEIGHT_PER_RECENT
        }
        renderTile={renderTile}
      >
        <PlaceChips />
        <RecentRoutines />
        <Section title={areas.prompt} />
      </LongGrid>
    </Page>
  );
};

export default Areas;
