import { copyOf, createTestPhone } from '../support/testPhone';
import { importInto, lifeIn } from '../support/transfer';
import formatTwo from './fixtures/format-2.json';
import transferTwo from './fixtures/transfer-2.json';

const RECORDS = {
  progress: {
    xp: 175,
    level: 3,
    coins: 43,
    currentStreak: 4,
    longestStreak: 7,
    lastCareDate: '2027-03-02',
    totalSessions: 16,
    welcomeShownForDate: null,
    keptRuns: [{ days: 7, lastDate: '2027-02-06', datesSince: 4 }],
  },
  settings: {
    safetyAcknowledged: true,
    remindersOn: true,
    remindersPerDay: 3,
    windowStart: '10:00',
    windowEnd: '19:30',
    reminderWeekdays: [1, 2, 3, 4, 5],
    careQuiets: true,
    remindersBlocked: false,
    offerDue: false,
    hapticsOn: false,
    voiceOn: true,
    restedMoves: ['turn', 'bow'],
  },
  ownedItems: { sakura: 1801483200, coral: 1801483200, round: 1803942165 },
  outfit: { color: 'sakura', scarf: 'coral', glasses: 'round' },
  earnedBadges: {
    'care-1': [1801350000, 1],
    'care-3': [1801436400, 1],
    'areas-1': [1801436400, 1],
    'gaze-1': [1801450800, 0],
    'level-2': [1801483200, 0],
    'care-7': [1801609260, 1],
    'care-14': [1803942060, 1],
    'level-3': [1803942060, 1],
  },
  tallies: {
    firstCareDate: '2027-01-31',
    latestCareDate: '2027-03-02',
    careDays: 11,
    careSeconds: 1020,
    eyeLevelCount: 2,
    categoriesTried: ['neck', 'shoulders'],
    recentRoutines: ['shoulders-bedtime', 'neck-desk'],
  },
  recentDays: [
    { date: '2027-03-02', xp: 30, coins: 15, eyeLevelCount: 1 },
    { date: '2027-03-01', xp: 10, coins: 5, eyeLevelCount: 0 },
    { date: '2027-02-28', xp: 10, coins: 5, eyeLevelCount: 0 },
  ],
  finds: {
    visitor: { whiteEye: ['2027-02-01', '2027-02-06', '2027-02-28'] },
    flower: {
      camellia: ['2027-01-31'],
      plum: ['2027-02-01'],
      adonis: ['2027-02-04'],
      peach: ['2027-03-01'],
    },
    microSeason: {
      1: ['2027-02-04'],
      5: ['2027-02-27'],
      6: ['2027-03-01'],
      72: ['2027-01-31'],
    },
    recentDates: [
      '2027-03-02',
      '2027-03-01',
      '2027-02-28',
      '2027-02-27',
      '2027-02-06',
      '2027-02-05',
      '2027-02-04',
      '2027-02-03',
      '2027-02-02',
      '2027-02-01',
    ],
  },
  pastOffsets: [[1801350000, 540]],
};

const SESSIONS = [
  '2027-01-31 daily-minute 10 5',
  '2027-01-31 thorough 20 10',
  '2027-02-01 neck-desk 10 5',
  '2027-02-01 eye-level 5 3',
  '2027-02-01 thorough 20 10',
  '2027-02-02 08:01 daily-turn 10 5',
  '2027-02-03 08:01 daily-blades 10 5',
  '2027-02-04 08:01 daily-nape 10 5',
  '2027-02-05 08:01 daily-shoulders 10 5',
  '2027-02-06 08:01 daily-reach 10 5',
  '2027-02-27 08:01 daily-reach 10 5',
  '2027-02-28 08:01 daily-ease 10 5',
  '2027-03-01 08:01 daily-minute 10 5',
  '2027-03-02 08:01 daily-turn 10 5',
  '2027-03-02 08:02 shoulders-bedtime 15 7',
  '2027-03-02 08:02 eye-level 5 3',
];

const lineOf = ({ localDate, localTime, routineId, xpGained, coinsGained }) =>
  [localDate, localTime, routineId, xpGained, coinsGained]
    .filter(Boolean)
    .join(' ');

const expectWhole = ({ launch }) => {
  const { sessions, ...records } = lifeIn(launch());
  expect(records).toEqual(RECORDS);
  expect(sessions.map(lineOf)).toEqual(SESSIONS);
  expect(sessions.at(-1)).toEqual({
    id: '00000000-0000-4000-8000-000000000011',
    routineId: 'eye-level',
    startedAt: '2027-03-01T23:02:30.000Z',
    completedAt: '2027-03-01T23:02:45.000Z',
    localDate: '2027-03-02',
    localTime: '08:02',
    kind: 'eyeLevel',
    xpGained: 5,
    coinsGained: 3,
  });
};

test('records of format 2 open whole', () => {
  expectWhole(createTestPhone({ files: copyOf(formatTwo) }));
});

test('a file of format 2 opens whole', async () => {
  const testPhone = createTestPhone();
  await importInto(testPhone, testPhone.launch(), JSON.stringify(transferTwo));
  expectWhole(testPhone);
});
