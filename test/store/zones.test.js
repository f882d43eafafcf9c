import { shownTimeOf } from '../../src/rules/sessionTime';
import { dateOfStamp } from '../../src/utils/calendar';
import { copyOf, createTestPhone, doSession } from '../support/testPhone';
import formatOne from './fixtures/format-1.json';

const HONOLULU = -600;

const shownBy = store => {
  const { earnedBadges, pastOffsets } = store.getState().records;
  return {
    badges: Object.values(earnedBadges).map(dateOfStamp),
    sessions: ['2027-01', '2027-02', '2027-03']
      .flatMap(store.actions.readMonth)
      .map(row => `${row.localDate} ${shownTimeOf(row, pastOffsets)}`),
  };
};

test('a session and its badge read the same in another zone', () => {
  const { launch, setClock } = createTestPhone();
  doSession(launch());
  setClock('2027-03-10T09:00', HONOLULU);
  expect(shownBy(launch())).toEqual({
    badges: ['2027-03-10'],
    sessions: ['2027-03-10 09:00'],
  });
});

test('records of format 1, opened once, read the same in another zone', () => {
  const { launch, setClock } = createTestPhone({ files: copyOf(formatOne) });
  launch();
  setClock('2027-03-10T09:00', HONOLULU);
  expect(shownBy(launch())).toEqual({
    badges: ['2027-01-31', ...Array(4).fill('2027-02-01')],
    sessions: [
      '2027-01-31 08:00',
      '2027-01-31 20:00',
      '2027-02-01 08:00',
      '2027-02-01 12:00',
      '2027-02-01 21:00',
    ],
  });
});

test('sessions of format 1 keep their side of a change to daylight saving', () => {
  const { launch, device } = createTestPhone({ files: copyOf(formatOne) });
  device.clock.at = epochMs => ({
    epochMs,
    utcOffsetMin: epochMs < Date.parse('2027-01-31T17:00Z') ? 540 : 600,
  });
  expect(shownBy(launch()).sessions.slice(1, 3)).toEqual([
    '2027-01-31 20:00',
    '2027-02-01 09:00',
  ]);
});
