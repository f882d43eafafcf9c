import Grid from '../../components/ui/Grid';
import Note from '../../components/ui/Note';
import Pill from '../../components/ui/Pill';
import Screen from '../../components/ui/Screen';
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

  return (
    <Screen header={header}>
      {earned.length === 0 && <Note>{badgeWords.empty}</Note>}
      <Grid columns={3} firstRows={3}>
        {[...earned, ...locked].map(badge => (
          <BadgeTile
            key={badge.id}
            badge={badge}
            onPress={() =>
              navigation.navigate(routes.badge, { badgeId: badge.id })
            }
          />
        ))}
      </Grid>
    </Screen>
  );
};

export default Badges;
