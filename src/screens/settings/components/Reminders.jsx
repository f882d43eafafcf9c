import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Note from '../../../components/ui/Note';
import { icons } from '../../../constants/icons';
import { common } from '../../../constants/wording/common';
import { reminderWords } from '../../../constants/wording/settings';
import {
  useActions,
  useDevice,
  useSelected,
} from '../../../context/AppContext';
import {
  selectReminderTrouble,
  selectSettings,
} from '../../../store/selectors';
import ReminderPlan from './ReminderPlan';
import Row from './Row';

const Reminders = ({ onSaveResult }) => {
  const { system } = useDevice();
  const { switchReminders, refresh } = useActions();
  const { remindersOn } = useSelected(selectSettings);
  const trouble = useSelected(selectReminderTrouble);
  const remedy = {
    denied: {
      label: reminderWords.openSystemSettings,
      onPress: system.openSettings,
    },
    refused: { label: common.retry, onPress: refresh },
  }[trouble];

  const handleSwitch = async () =>
    onSaveResult(await switchReminders(!remindersOn));

  return (
    <Card className="px-4 py-1">
      <Row
        icon={icons.bell}
        title={reminderWords.title}
        isOn={remindersOn}
        onPress={handleSwitch}
      />
      {remedy && (
        <View className="gap-2 pb-3">
          <Note isProblem>{reminderWords.troubles[trouble]}</Note>
          <Button kind="soft" {...remedy} />
        </View>
      )}
      {remindersOn && <ReminderPlan onSaveResult={onSaveResult} />}
    </Card>
  );
};

export default Reminders;
