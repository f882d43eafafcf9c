import { useState } from 'react';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { titles } from '../../constants/wording/common';
import { useSelected } from '../../context/AppContext';
import { monthOf } from '../../utils/calendar';
import Month from './components/Month';
import MonthSwitcher from './components/MonthSwitcher';
import Totals from './components/Totals';

const Records = () => {
  const today = useSelected(state => state.today);
  const [month, setMonth] = useState(monthOf(today));
  return (
    <Screen header={<ScreenHeader title={titles.records} />}>
      <MonthSwitcher month={month} today={today} onChange={setMonth} />
      <Month key={month} month={month} today={today} />
      <Totals />
    </Screen>
  );
};

export default Records;
