import { common } from '../../constants/wording/common';
import { useIsTextLarge } from '../../context/display';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Labelled from '../ui/Labelled';
import Ring from '../ui/Ring';

const CountdownCard = ({ leftMs, totalMs, children }) => {
  const seconds = Math.ceil(leftMs / 1000);
  return (
    <Card className="flex-row items-center gap-2 p-2">
      <Labelled role="timer" label={common.secondsLeft(seconds)}>
        <Ring share={leftMs / totalMs} size={useIsTextLarge() ? 68 : 60}>
          <AppText variant="heading">{seconds}</AppText>
        </Ring>
      </Labelled>
      {children}
    </Card>
  );
};

export default CountdownCard;
