import { hourAt, msUntilHourTurns } from '../../src/rules/ambience';
import { festivalOn } from '../../src/rules/festivals';
import { addDays } from '../../src/utils/calendar';
import { range } from '../../src/utils/numbers';
import { ambienceAt } from '../support/ambience';
import { momentOf } from '../support/testPhone';

const datesOf = (festival, from, days) =>
  range(days)
    .map(day => addDays(from, day))
    .filter(date => festivalOn(date) === festival);

test.each([
  ['00:00', 'night', 'night'],
  ['05:00', 'night', 'dawn'],
  ['07:30', 'dawn', 'day'],
  ['12:00', 'day', 'day'],
  ['16:30', 'dusk', 'day'],
  ['19:00', 'night', 'dusk'],
  ['21:00', 'night', 'night'],
])('%s is %s in January and %s in July', (time, ...hours) => {
  expect(
    ['01', '07'].map(month => hourAt(momentOf(`2027-${month}-10T${time}`))),
  ).toEqual(hours);
});

test('each wait ends just as the hour turns', () => {
  const moment = momentOf('2027-10-03T00:00');
  const turns = range(4).map(() => {
    moment.epochMs += msUntilHourTurns(moment);
    return `${hourAt({ ...moment, epochMs: moment.epochMs - 2 })} ${hourAt(
      moment,
    )}`;
  });
  expect(turns).toEqual(['night dawn', 'dawn day', 'day dusk', 'dusk night']);
});

test.each([
  ['2027-01-01T12:00', 'winter', 'newYear', 'snow'],
  ['2028-02-29T12:00', 'winter', null, 'snow'],
  ['2027-03-03T12:00', 'spring', 'hinamatsuri', null],
  ['2027-04-05T12:00', 'spring', null, 'petals'],
  ['2027-07-07T12:00', 'summer', 'tanabata', null],
  ['2027-07-07T22:00', 'summer', 'tanabata', 'fireflies'],
  ['2027-11-30T12:00', 'autumn', null, 'leaves'],
  ['2027-12-15T12:00', 'winter', null, null],
  ['2150-09-15T12:00', 'autumn', null, null],
])(
  '%s is in %s, with festival %s and weather %s',
  (wall, season, festival, weather) => {
    expect(ambienceAt(momentOf(wall))).toMatchObject({
      season,
      festival,
      weather,
    });
  },
);

test.each(['2024-02-03', '2025-02-02', '2027-02-03', '2029-02-02'])(
  '節分 is on %s',
  date => {
    expect(datesOf('setsubun', addDays(date, -5), 10)).toEqual([date]);
  },
);

test('お月見 is on 8/15 of the lunar calendar in every year to 2099', () => {
  // Korea's calendar is reckoned in the same time zone as Japan's old one.
  const lunar = new Intl.DateTimeFormat('en-u-ca-dangi', {
    month: 'numeric',
    day: 'numeric',
    timeZone: 'UTC',
  });
  const dates = range(75).flatMap(n =>
    datesOf('tsukimi', `${2025 + n}-09-01`, 45),
  );
  expect(dates.slice(0, 3)).toEqual(['2025-10-06', '2026-09-25', '2027-09-15']);
  expect(dates.map(date => lunar.format(Date.parse(date)))).toEqual(
    Array(75).fill('8/15'),
  );
});
