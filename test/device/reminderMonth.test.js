import fc from 'fast-check';
import { Platform } from 'react-native';
import { EVERY_WEEKDAY, planReminders } from '../../src/rules/reminderTimes';
import { minutesOf } from '../../src/utils/calendar';
import { boot, DAY_MS, MINUTE_MS, os, wallMsAt } from '../support/notifeeModel';
import { launch, passMinute, settle } from '../support/reminderPhone';
import { doSession, SEED } from '../support/testPhone';

const MONTH_MIN = 31 * 24 * 60;
const HOUR_MS = 60 * MINUTE_MS;
const IS_ANDROID = Platform.OS === 'android';
const MOST_LATE_MS = IS_ANDROID ? 90 * MINUTE_MS : 0;
const ZONES = [540, 345, 60, -480, 780];

const dayOf = epochMs => Math.floor(wallMsAt(epochMs) / DAY_MS);
const minuteOf = epochMs => (wallMsAt(epochMs) % DAY_MS) / MINUTE_MS;
const isNight = minute => minute < 7 * 60 || minute >= 22 * 60;

/** What happens in a month, by the minute at which it does. */
const monthOf = seed => {
  const kinds = Object.entries({
    care: 25,
    open: 10,
    reboot: 6,
    fly: 3,
  }).flatMap(([kind, count]) => Array(count).fill(kind));
  const minutes = fc.sample(fc.noBias(fc.nat(MONTH_MIN)), {
    seed,
    numRuns: kinds.length,
  });
  return new Map(minutes.map((minute, index) => [minute, kinds[index]]));
};

/**
 * Keeps its own account of what the user is owed, from the wall clock alone, and
 * lists in `faults` each sound at night or not owed, and each reminder lost.
 */
const createLedger = settings => {
  const minutes = planReminders(settings).times.map(minutesOf);
  const caredDays = new Set();
  let caredAtMs = -Infinity;
  let owed = [];
  // After a flight, Android's alarms keep the old zone until the app next runs.
  let isAdrift = false;

  const isAnswered = () =>
    settings.remindersPerDay === 1
      ? caredDays.has(dayOf(os.nowMs))
      : os.nowMs - caredAtMs <= HOUR_MS;
  const isDue = () =>
    minutes.includes(minuteOf(os.nowMs)) &&
    settings.reminderWeekdays.includes(
      new Date(wallMsAt(os.nowMs)).getUTCDay(),
    );
  const fault = what =>
    ledger.faults.push(`${what} ${new Date(wallMsAt(os.nowMs)).toISOString()}`);

  const ledger = {
    faults: [],
    heard: 0,
    quieted: 0,
    care: () => {
      caredDays.add(dayOf(os.nowMs));
      caredAtMs = os.nowMs;
      ledger.open();
    },
    // One that is overdue is dropped when the app is opened or the phone restarts.
    open: () => {
      owed = [];
      isAdrift = false;
    },
    reboot: () => (owed = []),
    fly: () => {
      owed = [];
      isAdrift = IS_ANDROID;
    },
    minute: isWoken => {
      if (isDue() && isAnswered()) {
        ledger.quieted++;
      } else if (isDue()) {
        const mayMeetNight = isNight(minuteOf(os.nowMs + MOST_LATE_MS));
        owed.push({
          byMs: os.nowMs + MOST_LATE_MS,
          isExcused: isAdrift || mayMeetNight,
        });
      }
      for (const [index, atMs] of os.sounds.splice(0).entries()) {
        ledger.heard++;
        if (isNight(minuteOf(atMs))) {
          fault('a sound at night');
        } else if (!owed.shift() && !(isAdrift && index === 0)) {
          fault('a sound too many');
        }
      }
      while (owed[0]?.byMs <= os.nowMs) {
        if (!owed.shift().isExcused) {
          fault('a reminder lost by');
        }
      }
      isAdrift &&= !isWoken;
    },
  };
  return ledger;
};

test.each([
  [1, '09:00', '18:00', EVERY_WEEKDAY],
  [1, '07:00', '08:00', [1, 2, 3, 4, 5]],
  [3, '19:00', '22:00', EVERY_WEEKDAY],
  [5, '07:00', '22:00', [1, 2, 3, 4, 5, 6]],
  [5, '12:00', '15:00', EVERY_WEEKDAY],
])(
  '%i a day in %s–%s on days %j: a month has no sound at night, none twice and none lost',
  async (remindersPerDay, windowStart, windowEnd, reminderWeekdays) => {
    const settings = {
      remindersPerDay,
      windowStart,
      windowEnd,
      reminderWeekdays,
    };
    const seed = SEED + minutesOf(windowStart) + remindersPerDay;
    const month = monthOf(seed);
    const delays = fc.sample(fc.nat(MOST_LATE_MS), { seed, numRuns: 101 });
    const ledger = createLedger(settings);
    let [alarms, flights] = [0, 0];
    os.latenessMs = () => delays[alarms++ % delays.length];
    let app = await launch(settings);
    const happenings = {
      care: () => doSession(app.store),
      open: async () => (app = await app.restart()),
      reboot: boot,
      fly: () => {
        const offset = ZONES[(seed + ++flights) % ZONES.length];
        os.offsetAt = () => offset;
      },
    };

    for (let minute = 0; minute < MONTH_MIN; minute++) {
      ledger.minute(await passMinute());
      const kind = month.get(minute);
      if (kind) {
        await happenings[kind]();
        await settle();
        ledger[kind]();
      }
    }

    expect(ledger.faults).toEqual([]);
    expect(ledger.heard).toBeGreaterThan(5 * remindersPerDay);
    expect(ledger.quieted).toBeGreaterThan(0);
    expect(os.mostRows).toBeLessThanOrEqual(IS_ANDROID ? 50 : 64);
  },
);
