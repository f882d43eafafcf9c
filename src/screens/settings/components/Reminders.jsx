import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Note from '../../../components/ui/Note';
import { icons } from '../../../constants/icons';
import { reminderWords } from '../../../constants/wording/settings';
import {
  useActions,
  useDevice,
  useSelected,
} from '../../../context/AppContext';
import { selectSettings } from '../../../store/selectors';
import ReminderPlan from './ReminderPlan';
import Row from './Row';

const Reminders = ({ onSaveResult }) => {
  const { system } = useDevice();
  const { switchReminders } = useActions();
  const { remindersOn } = useSelected(selectSettings);
  const trouble = useSelected(state => state.reminderTrouble);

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
      {trouble && (
        <View className="gap-2 pb-3">
          <Note isProblem>{reminderWords.troubles[trouble]}</Note>
          {trouble === 'denied' && (
            <Button
              kind="soft"
              label={reminderWords.openSystemSettings}
              onPress={system.openSettings}
            />
          )}
        </View>
      )}
      {remindersOn && <ReminderPlan onSaveResult={onSaveResult} />}
    </Card>
  );
};

export default Reminders;
