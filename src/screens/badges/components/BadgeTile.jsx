import Medal from '../../../components/rewards/Medal';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Phrases from '../../../components/ui/Phrases';
import { badgeWords } from '../../../constants/wording/collection';
import { common, dates } from '../../../constants/wording/common';
import { useSelected } from '../../../context/AppContext';
import { useEarnedDate } from '../../../hooks/useEarnedDate';
import { countToward } from '../../../rules/badges';
import BadgeProgress from './BadgeProgress';

const BadgeTile = ({ badge, onPress }) => {
  const date = useEarnedDate(badge);
  const count = useSelected(state => countToward(badge, state.records));
  const condition = badgeWords.condition(badge);
  const status = date
    ? dates.short(date)
    : badgeWords.locked(common.fraction(count, badge.threshold));

  return (
    <Card
      label={`${badge.title} ${condition} ${status}`}
      className="grow items-center px-1 py-2.5"
      onPress={onPress}
    >
      <Medal badge={badge} size={72} isLocked={!date} />
      <Phrases
        isCentered
        variant="label"
        tone={date ? 'ink' : 'inkMuted'}
        className="grow justify-center"
      >
        {badge.title}
      </Phrases>
      <Phrases isCentered variant="tiny" tone="inkSoft">
        {condition}
      </Phrases>
      {date ? (
        <AppText variant="tiny" tone="inkSoft">
          {status}
        </AppText>
      ) : (
        <BadgeProgress
          count={count}
          threshold={badge.threshold}
          variant="tiny"
        />
      )}
    </Card>
  );
};

export default BadgeTile;
