import FindPicture from '../../../components/rewards/FindPicture';
import Keepsake from '../../../components/rewards/Keepsake';
import Medal from '../../../components/rewards/Medal';
import Card from '../../../components/ui/Card';
import { album } from '../../../constants/wording/album';
import { result } from '../../../constants/wording/care';
import { badgeWords } from '../../../constants/wording/collection';
import { titles } from '../../../constants/wording/common';
import { contentOf } from '../../../content/finds';
import { keepsakeAt } from '../../../content/keepsakes';
import { useWindow } from '../../../context/display';
import NewsTile from './NewsTile';

const ROW_HEIGHT = 56;
// What めぶまる, the gains, a note and the buttons need of the window.
const HEIGHT_TAKEN = 520;
const WIDTH_FOR_HALVES = 350;

/** What the session brought, two to a row when one each would crowd めぶまる out. */
const News = ({ levelBefore, level, badges, finds, onShare }) => {
  const { width, height, fontScale } = useWindow();
  const keepsake = level > levelBefore && keepsakeAt(level);
  // A new flower is among the gains.
  const otherFinds = finds.filter(find => find.kind !== 'flower');
  const count = (keepsake ? 1 : 0) + badges.length + otherFinds.length;
  if (count === 0) {
    return null;
  }
  const isHalf =
    count > Math.max(1, (height - HEIGHT_TAKEN) / ROW_HEIGHT) &&
    width / fontScale >= WIDTH_FOR_HALVES;
  const size = isHalf ? 34 : 40;

  return (
    <Card className="flex-row flex-wrap p-1.5">
      {keepsake && (
        <NewsTile
          isHalf={isHalf}
          picture={<Keepsake keepsake={keepsake} size={size} />}
          title={result.newLevel(level)}
          detail={isHalf ? keepsake.name : result.keepsake(keepsake.name)}
        />
      )}
      {badges.map(badge => (
        <NewsTile
          key={badge.id}
          isHalf={isHalf}
          picture={<Medal badge={badge} size={size + 8} />}
          title={badge.title}
          detail={
            isHalf
              ? titles.badges
              : result.newBadge(badgeWords.condition(badge))
          }
          onShare={badges.length > 1 ? () => onShare(badge) : undefined}
        />
      ))}
      {otherFinds.map(find => {
        const { name, reading } = contentOf(find);
        return (
          <NewsTile
            key={find.kind}
            isHalf={isHalf}
            picture={<FindPicture find={find} size={size} />}
            title={reading ? result.microSeason(name) : name}
            detail={
              reading ?? (isHalf ? album.bonds : result.meetings)[find.meeting]
            }
          />
        );
      })}
    </Card>
  );
};

export default News;
