import { useState } from 'react';
import Note from '../../../components/ui/Note';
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
    <>
      <FlowerCalendar
        month={month}
        today={today}
        sessions={sessions}
        chosen={chosen}
        onChoose={setChosen}
      />
      {chosen ? (
        <>
          <DaySessions
            date={chosen}
            sessions={sessions.filter(session => session.localDate === chosen)}
          />
          <AreaShares sessions={sessions} />
        </>
      ) : (
        <Note>{recordWords.emptyMonth}</Note>
      )}
    </>
  );
};

export default Month;
