import Button from '../../components/ui/Button';
import { common, trouble } from '../../constants/wording/common';
import TroublePage from './TroublePage';

const Crash = ({ onRetry }) => (
  <TroublePage title={trouble.crashed} help={trouble.crashedHelp}>
    <Button label={common.retry} onPress={onRetry} />
  </TroublePage>
);

export default Crash;
