import Card from '../../../components/ui/Card';
import Grid from '../../../components/ui/Grid';
import Tally from '../../../components/ui/Tally';
import { recordWords } from '../../../constants/wording/collection';
import { useSelected } from '../../../context/AppContext';
import { selectRecords } from '../../../store/selectors';

const Totals = () => {
  const { progress, tallies } = useSelected(selectRecords);
  const minutes = Math.floor(tallies.careSeconds / 60);
  return (
    <Card className="p-2.5">
      <Grid columns={2}>
        <Tally
          name={recordWords.careDays}
          figure={recordWords.days(tallies.careDays)}
          tone="petal"
        />
        <Tally
          name={recordWords.sessions}
          figure={recordWords.times(progress.totalSessions)}
        />
        <Tally
          name={recordWords.minutes}
          figure={recordWords.minutesCount(minutes)}
          tone="water"
        />
        <Tally
          name={recordWords.longestStreak}
          figure={recordWords.days(progress.longestStreak)}
          tone="coin"
        />
      </Grid>
    </Card>
  );
};

export default Totals;
