import Keepsake from '../../../components/rewards/Keepsake';
import Medal from '../../../components/rewards/Medal';
import Card from '../../../components/ui/Card';
import PictureRow from '../../../components/ui/PictureRow';
import RoundButton from '../../../components/ui/RoundButton';
import { icons } from '../../../constants/icons';
import { result } from '../../../constants/wording/care';
import { badgeWords } from '../../../constants/wording/collection';
import { keepsakeAt } from '../../../content/keepsakes';

const News = ({ levelBefore, level, badges, onShare }) => {
  const keepsake = level > levelBefore && keepsakeAt(level);
  if (!keepsake && badges.length === 0) {
    return null;
  }
  return (
    <Card className="gap-2 px-3 py-2.5">
      {keepsake && (
        <PictureRow
          picture={<Keepsake keepsake={keepsake} size={40} />}
          title={result.newLevel(level)}
          detail={result.keepsake(keepsake.name)}
        />
      )}
      {badges.map(badge => (
        <PictureRow
          key={badge.id}
          picture={<Medal badge={badge} size={48} />}
          title={badge.title}
          detail={result.newBadge(badgeWords.condition(badge))}
        >
          {badges.length > 1 && (
            <RoundButton
              label={result.shareOne(badge.title)}
              icon={icons.share}
              onPress={() => onShare(badge)}
            />
          )}
        </PictureRow>
      ))}
    </Card>
  );
};

export default News;
