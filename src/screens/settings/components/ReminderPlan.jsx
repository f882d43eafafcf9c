import { View } from 'react-native';
import Grid from '../../../components/ui/Grid';
import Note from '../../../components/ui/Note';
import Phrases from '../../../components/ui/Phrases';
import Section from '../../../components/ui/Section';
import Segments from '../../../components/ui/Segments';
import { reminderWords } from '../../../constants/wording/settings';
import { REMINDER_COUNTS } from '../../../rules/reminderTimes';
import { useReminderDraft } from '../useReminderDraft';
import TimeField from './TimeField';
import WeekdayChips from './WeekdayChips';

const ReminderPlan = ({ onSaveResult }) => {
  const { draft, plan, wasClipped, change } = useReminderDraft(onSaveResult);
  const isAboutDays = plan.problem === 'noDays';
  const problem = plan.problem && (
    <Note isProblem>{reminderWords.problems[plan.problem]}</Note>
  );

  return (
    <View className="gap-2 pb-3">
      <Section title={reminderWords.count}>
        <Segments
          label={reminderWords.count}
          options={REMINDER_COUNTS}
          nameOf={reminderWords.perDay}
          value={draft.remindersPerDay}
          onChange={remindersPerDay => change({ remindersPerDay })}
        />
      </Section>
      <Section title={reminderWords.window}>
        <Grid columns={2}>
          {Object.entries(reminderWords.edges).map(([edge, name]) => (
            <TimeField
              key={edge}
              name={name}
              time={draft[edge]}
              onChange={time => change({ [edge]: time })}
            />
          ))}
        </Grid>
        {!isAboutDays && problem}
        {wasClipped && <Note>{reminderWords.clipped(draft)}</Note>}
      </Section>
      <Section title={reminderWords.weekdays}>
        <WeekdayChips
          chosen={draft.reminderWeekdays}
          onChange={reminderWeekdays => change({ reminderWeekdays })}
        />
        {isAboutDays && problem}
      </Section>
      {plan.times && (
        <Section title={reminderWords.times}>
          <Phrases variant="heading" tone="leaf">
            {plan.times.join('・')}
          </Phrases>
        </Section>
      )}
    </View>
  );
};

export default ReminderPlan;
