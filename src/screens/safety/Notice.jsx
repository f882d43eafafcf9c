import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { titles } from '../../constants/wording/common';
import SafetyText from './SafetyText';

const Notice = () => (
  <Screen header={<ScreenHeader title={titles.notice} />}>
    <SafetyText />
  </Screen>
);

export default Notice;
