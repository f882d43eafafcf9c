import { View } from 'react-native';
import Grid from '../../../components/ui/Grid';
import Note from '../../../components/ui/Note';
import Phrases from '../../../components/ui/Phrases';
import Section from '../../../components/ui/Section';
import Segments from '../../../components/ui/Segments';
import { icons } from '../../../constants/icons';
import { reminderWords } from '../../../constants/wording/settings';
import { useActions, useSelected } from '../../../context/AppContext';
import { planReminders, REMINDER_COUNTS } from '../../../rules/reminderTimes';
import { selectSettings } from '../../../store/selectors';
import { useReminderDraft } from '../useReminderDraft';
import Row from './Row';
import TimeField from './TimeField';
import WeekdayChips from './WeekdayChips';

const Problem = ({ problem }) =>
  problem && <Note isProblem>{reminderWords.problems[problem]}</Note>;

const ReminderPlan = ({ onSaveResult }) => {
  const { changeReminders } = useActions();
  const saved = useSelected(selectSettings);
  const hours = useReminderDraft(onSaveResult);
  const days = useReminderDraft(onSaveResult);

  const save = changes => onSaveResult(changeReminders(changes));

  return (
    <View className="gap-2 pb-3">
      <Section title={reminderWords.count}>
        <Segments
          label={reminderWords.count}
          options={REMINDER_COUNTS}
          nameOf={reminderWords.perDay}
          value={saved.remindersPerDay}
          onChange={remindersPerDay => save({ remindersPerDay })}
        />
      </Section>
      <Section title={reminderWords.window}>
        <Grid columns={2}>
          {Object.entries(reminderWords.edges).map(([edge, name]) => (
            <TimeField
              key={edge}
              name={name}
              time={hours.draft[edge]}
              onChange={time => hours.change({ [edge]: time })}
            />
          ))}
        </Grid>
        <Problem problem={hours.problem} />
        {hours.wasClipped && <Note>{reminderWords.clipped(saved)}</Note>}
      </Section>
      <Section title={reminderWords.weekdays}>
        <WeekdayChips
          chosen={days.draft.reminderWeekdays}
          onChange={reminderWeekdays => days.change({ reminderWeekdays })}
        />
        <Problem problem={days.problem} />
      </Section>
      {!hours.problem && !days.problem && (
        <Section title={reminderWords.times}>
          <Phrases variant="heading" tone="leaf">
            {planReminders(saved).times.join('・')}
          </Phrases>
        </Section>
      )}
      <View>
        <Row
          icon={icons.mug}
          title={reminderWords.careQuiets}
          isOn={saved.careQuiets}
          onPress={() => save({ careQuiets: !saved.careQuiets })}
        />
        <Phrases variant="caption" tone="inkSoft">
          {reminderWords.quietSpan(saved.remindersPerDay)}
        </Phrases>
      </View>
    </View>
  );
};

export default ReminderPlan;
