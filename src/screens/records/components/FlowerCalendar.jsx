import { View } from 'react-native';
// The package root would bring its agenda and timeline along.
import Calendar from 'react-native-calendars/src/calendar';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import { dates } from '../../../constants/wording/common';
import Picture from '../../../drawing/Picture';
import { countBy } from '../../../utils/lists';
import { bloomsOver, useDaySize } from '../calendarGrid';
import CalendarDay from './CalendarDay';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const EDGE_TO_EDGE = { paddingLeft: 0, paddingRight: 0 };
const WEEKEND_TONES = { 0: 'petal', 6: 'water' };

const NoHeader = () => null;

const Weekdays = ({ width }) => (
  <View aria-hidden className="flex-row pb-1" style={{ width }}>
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
  const daySize = useDaySize();
  const width = 7 * daySize.width;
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
    <Card className="min-w-full items-center self-center py-2.5">
      <Weekdays width={width} />
      <View style={{ width }}>
        <Calendar
          hideExtraDays
          disableMonthChange
          current={`${month}-15`}
          theme={THEME}
          style={EDGE_TO_EDGE}
          markedDates={markedDates}
          customHeader={NoHeader}
          dayComponent={CalendarDay}
          onDayPress={day => onChoose(day.dateString)}
        />
        <View className="pointer-events-none absolute inset-0">
          <Picture
            {...bloomsOver(Object.keys(counts), daySize)}
            preserveAspectRatio="xMidYMin slice"
          />
        </View>
      </View>
    </Card>
  );
};

export default FlowerCalendar;
