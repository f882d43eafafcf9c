import { View } from 'react-native';
// The package root would bring its agenda and timeline along.
import Calendar from 'react-native-calendars/src/calendar';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import { dates } from '../../../constants/wording/common';
import { countBy } from '../../../utils/lists';
import CalendarDay from './CalendarDay';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const EDGE_TO_EDGE = { paddingLeft: 0, paddingRight: 0 };
const WEEKEND_TONES = { 0: 'petal', 6: 'water' };

const Weekdays = () => (
  <View aria-hidden className="flex-row pb-1">
    {dates.weekdays.map((name, weekday) => (
      <AppText
        key={name}
        variant="label"
        tone={WEEKEND_TONES[weekday] ?? 'inkSoft'}
        className="flex-1 text-center"
      >
        {name}
      </AppText>
    ))}
  </View>
);

const FlowerCalendar = ({ month, today, sessions, chosen, onChoose }) => {
  const counts = countBy(sessions, session => session.localDate);
  const markedDates = Object.fromEntries(
    [today, ...Object.keys(counts)].map(date => [
      date,
      {
        count: counts[date],
        isToday: date === today,
        isChosen: date === chosen,
      },
    ]),
  );
  return (
    // Seven days of 44 points, even if that takes some of the margin.
    <Card className="w-full min-w-[308px] self-center py-3">
      <Calendar
        hideExtraDays
        disableMonthChange
        current={`${month}-15`}
        theme={THEME}
        style={EDGE_TO_EDGE}
        markedDates={markedDates}
        customHeader={Weekdays}
        dayComponent={CalendarDay}
        onDayPress={day => onChoose(day.dateString)}
      />
    </Card>
  );
};

export default FlowerCalendar;
