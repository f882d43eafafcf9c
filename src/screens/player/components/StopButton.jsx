import { memo } from 'react';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import { icons } from '../../../constants/icons';
import { common } from '../../../constants/wording/common';

const StopButton = ({ onPress }) => (
  <Card
    isUrgent
    label={common.stop}
    className="flex-row items-center gap-2 px-3.5"
    onPress={onPress}
  >
    <Icon icon={icons.stop} tone="inkSoft" size={14} />
    <AppText variant="strong">{common.stop}</AppText>
  </Card>
);

export default memo(StopButton);
