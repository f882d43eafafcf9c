import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { titles } from '../../constants/wording/common';
import SafetyText from './SafetyText';

const Notice = () => (
  <Screen header={<ScreenHeader title={titles.notice} />}>
    <SafetyText />
  </Screen>
);

export default Notice;
