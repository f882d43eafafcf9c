import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Phrases from '../../../components/ui/Phrases';
import Section from '../../../components/ui/Section';
import { recordWords } from '../../../constants/wording/collection';
import { dates, titles } from '../../../constants/wording/common';
import { routineById } from '../../../content/routines';
import { useSelected } from '../../../context/AppContext';
import { shownTimeOf } from '../../../rules/sessionTime';

const titleOf = ({ kind, routineId }) =>
  kind === 'eyeLevel'
    ? titles.eyeLevel
    : routineById(routineId)?.title ?? recordWords.retiredRoutine;

const DaySessions = ({ date, sessions }) => {
  const pastOffsets = useSelected(state => state.records.pastOffsets);
  return (
    <Section title={dates.day(date)}>
      <Card className="gap-2 p-4">
        {sessions.map(session => (
          <View
            key={session.id}
            className="flex-row flex-wrap items-center gap-x-3"
          >
            <AppText variant="caption" tone="inkSoft">
              {shownTimeOf(session, pastOffsets)}
            </AppText>
            <Phrases variant="strong" className="shrink grow">
              {titleOf(session)}
            </Phrases>
            {session.xpGained > 0 && (
              <AppText variant="label" tone="leaf">
                {recordWords.xp(session.xpGained)}
              </AppText>
            )}
          </View>
        ))}
      </Card>
    </Section>
  );
};

export default DaySessions;
