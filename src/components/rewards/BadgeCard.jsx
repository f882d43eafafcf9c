import { badgeWords } from '../../constants/wording/collection';
import { dates } from '../../constants/wording/common';
import { useEarnedDate } from '../../hooks/useEarnedDate';
import { useLook } from '../../hooks/useLook';
import { badgeSceneShapes } from '../../scenery/badgeScene';
import { skyGradient } from '../../scenery/sky';
import ShareCard from './ShareCard';

const BadgeCard = ({ badge, ref }) => {
  const { stage, outfit } = useLook();
  const date = dates.full(useEarnedDate(badge));
  return (
    <ShareCard
      ref={ref}
      title={badge.title}
      detail={`${badgeWords.condition(badge)}・${date}`}
      sky={skyGradient(5, 'light')}
      shapes={badgeSceneShapes(badge, stage, outfit)}
    />
  );
};

export default BadgeCard;
