import LongGrid from '../../components/ui/LongGrid';
import Note from '../../components/ui/Note';
import Page from '../../components/ui/Page';
import Pill from '../../components/ui/Pill';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { icons } from '../../constants/icons';
import { routes } from '../../constants/routes';
import { badgeWords } from '../../constants/wording/collection';
import { common, titles } from '../../constants/wording/common';
import { badges } from '../../content/badges';
import { useSelected } from '../../context/AppContext';
import BadgeTile from './components/BadgeTile';

const Badges = ({ navigation }) => {
  const earnedBadges = useSelected(state => state.records.earnedBadges);
  const earned = badges.filter(badge => badge.id in earnedBadges);
  const locked = badges.filter(badge => !earned.includes(badge));

  const header = (
    <ScreenHeader title={titles.badges}>
      <Pill
        text={common.fraction(earned.length, badges.length)}
        label={badgeWords.countLabel(earned.length, badges.length)}
        icon={icons.medal}
        iconTone="coinBright"
      />
    </ScreenHeader>
  );

  const renderTile = badge => (
    <BadgeTile
      badge={badge}
      onPress={() => navigation.navigate(routes.badge, { badgeId: badge.id })}
    />
  );

  return (
    <Page header={header}>
      <LongGrid
        data={[...earned, ...locked]}
        columns={3}
        minTileHeight={150}
        renderTile={renderTile}
      >
        {earned.length === 0 && <Note>{badgeWords.empty}</Note>}
      </LongGrid>
    </Page>
  );
};

export default Badges;
