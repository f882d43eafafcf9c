import { useState } from 'react';
import { View } from 'react-native';
import Grid from '../../../components/Grid';
import Note from '../../../components/Note';
import { recordWords } from '../../../constants/wording/collection';
import { useActions } from '../../../context/AppContext';
import AreaShares from './AreaShares';
import DaySessions from './DaySessions';
import FlowerCalendar from './FlowerCalendar';

const Month = ({ month, today }) => {
  const { readMonth } = useActions();
  const [sessions] = useState(() => readMonth(month));
  const [chosen, setChosen] = useState(sessions?.at(-1)?.localDate);

  if (!sessions) {
    return <Note isProblem>{recordWords.unreadableMonth}</Note>;
  }
  return (
    <Grid columns={1} firstRows={1} gap="gap-3">
      <FlowerCalendar
        month={month}
        today={today}
        sessions={sessions}
        chosen={chosen}
        onChoose={setChosen}
      />
      {chosen ? (
        <View className="gap-3">
          {' '}
          <DaySessions
            date={chosen}
            sessions={sessions.filter(session => session.localDate === chosen)}
          />
          <AreaShares sessions={sessions} />
        </View>
      ) : (
        <Note>{recordWords.emptyMonth}</Note>
      )}
    </Grid>
  );
};

export default Month;
