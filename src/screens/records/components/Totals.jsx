import { memo } from 'react';
import Card from '../../../components/ui/Card';
import CountTile from '../../../components/ui/CountTile';
import Section from '../../../components/ui/Section';
import { recordWords } from '../../../constants/wording/collection';
import { useSelected } from '../../../context/AppContext';
import { selectRecords } from '../../../store/selectors';

const Totals = () => {
  const { progress, tallies } = useSelected(selectRecords);
  const minutes = Math.floor(tallies.careSeconds / 60);
  const totals = [
    [recordWords.careDays, recordWords.days(tallies.careDays), 'petal'],
    [recordWords.sessions, recordWords.times(progress.totalSessions), 'leaf'],
    [recordWords.minutes, recordWords.minutesCount(minutes), 'water'],
    [
      recordWords.longestStreak,
      recordWords.days(progress.longestStreak),
      'coin',
    ],
  ];
  return (
    <Section title={recordWords.totalsTitle}>
      <Card className="flex-row flex-wrap gap-2 p-2.5">
        {totals.map(([name, figure, tone]) => (
          <CountTile
            key={name}
            name={name}
            figure={figure}
            tone={tone}
            className="w-2/5"
          />
        ))}
      </Card>
    </Section>
  );
};

export default memo(Totals);
