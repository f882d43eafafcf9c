import Phrases from '../../../components/ui/Phrases';
import { result } from '../../../constants/wording/care';
import { useSelected } from '../../../context/AppContext';
import { nearestReward } from '../../../rules/nearness';
import { selectRecords } from '../../../store/selectors';

const WhatIsNear = ({ reward }) => {
  const near = nearestReward(useSelected(selectRecords), reward.coins);
  return (
    near && (
      <Phrases isCentered variant="label" tone="inkSoft">
        {result.near[near.kind](near)}
      </Phrases>
    )
  );
};

export default WhatIsNear;
