import Grid from '../../../components/ui/Grid';
import { dates } from '../../../constants/wording/common';
import { useWindow } from '../../../context/display';
import { toggled } from '../../../utils/lists';
import Chip from './Chip';

// Narrower than this, seven in a row would be too small for a thumb.
const ONE_ROW_FROM_WIDTH = 380;

const WeekdayChips = ({ chosen, onChange }) => {
  const { width } = useWindow();

  const handlePress = weekday => onChange(toggled(chosen, weekday).sort());

  return (
    <Grid
      columns={width >= ONE_ROW_FROM_WIDTH ? 7 : 4}
      largeTextColumns={4}
      gap={0}
    >
      {dates.weekdays.map((name, weekday) => (
        <Chip
          key={name}
          role="checkbox"
          text={name}
          label={dates.weekday(name)}
          isChosen={chosen.includes(weekday)}
          onPress={() => handlePress(weekday)}
        />
      ))}
    </Grid>
  );
};

export default WeekdayChips;
