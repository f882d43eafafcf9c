import { icons } from '../../constants/icons';
import { common } from '../../constants/wording/common';
import { useSelected } from '../../context/AppContext';
import { selectProgress } from '../../store/selectors';
import Pill from '../ui/Pill';

const CoinPill = () => {
  const { coins } = useSelected(selectProgress);
  return (
    <Pill
      text={coins}
      label={common.coinBalance(coins)}
      icon={icons.coins}
      iconTone="coinBright"
    />
  );
};

export default CoinPill;
