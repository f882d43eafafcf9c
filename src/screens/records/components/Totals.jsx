import Card from '../../../components/ui/Card';
import CountTile from '../../../components/ui/CountTile';
import Grid from '../../../components/ui/Grid';
import { recordWords } from '../../../constants/wording/collection';
import { useSelected } from '../../../context/AppContext';
import { selectRecords } from '../../../store/selectors';

const Totals = () => {
  const { progress, tallies } = useSelected(selectRecords);
  const minutes = Math.floor(tallies.careSeconds / 60);
  return (
    <Card className="p-2.5">
      <Grid columns={2}>
        <CountTile
          name={recordWords.careDays}
          figure={recordWords.days(tallies.careDays)}
          tone="petal"
        />
        <CountTile
          name={recordWords.sessions}
          figure={recordWords.times(progress.totalSessions)}
        />
        <CountTile
          name={recordWords.minutes}
          figure={recordWords.minutesCount(minutes)}
          tone="water"
        />
        <CountTile
          name={recordWords.longestStreak}
          figure={recordWords.days(progress.longestStreak)}
          tone="coin"
        />
      </Grid>
    </Card>
  );
};

export default Totals;
