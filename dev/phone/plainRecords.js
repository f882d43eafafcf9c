import { itemById } from '../../src/content/items';
import { categoryById, routineById } from '../../src/content/routines';
import { withSessionCounted } from '../../src/rules/dayTotals';
import { HOLD_SEC } from '../../src/rules/eyeLevel';
import { findsAfter } from '../../src/rules/finds/collection';
import { freshRecords } from '../../src/rules/freshRecords';
import { levelAt } from '../../src/rules/growth';
import { withRecentRoutine } from '../../src/rules/recentRoutines';
import {
  everyMonth,
  mergeSessions,
  openSessionLog,
} from '../../src/store/storage/sessionLog';
import { openVault } from '../../src/store/storage/vault';
import { dateOfStamp, stampOf } from '../../src/utils/calendar';
import { sum } from '../../src/utils/numbers';
import { TOKYO } from '../moments';

/*
 * Records as plain lists, which are easier to write and check than the stored
 * form: { progress, settings, sessions, ownedItems, earnedBadges }.
 * A session with no `localTime`, or a badge with no `localDate`, is from Tokyo.
 */

const unique = values => [...new Set(values)];
const isoAt = seconds => new Date(seconds * 1000).toISOString();
const secondsAt = iso =>
  Math.floor((iso ? Date.parse(iso) : Date.now()) / 1000);
const badgeStamp = ({ earnedAt, localDate }) =>
  stampOf(
    { epochMs: secondsAt(earnedAt) * 1000, utcOffsetMin: TOKYO },
    localDate,
  );
const eyeLevelsIn = sessions =>
  sessions.filter(({ kind }) => kind === 'eyeLevel').length;

const summaryOf = sessions => {
  const dates = unique(sessions.map(session => session.localDate)).sort();
  const routines = sessions.map(session => routineById(session.routineId));
  return {
    recentDays: sessions.reduce(withSessionCounted, freshRecords).recentDays,
    finds: findsAfter(sessions),
    tallies: {
      firstCareDate: dates[0] ?? null,
      latestCareDate: dates.at(-1) ?? null,
      careDays: dates.length,
      careSeconds: sum(
        routines.map(routine => routine?.durationSec ?? HOLD_SEC),
      ),
      eyeLevelCount: eyeLevelsIn(sessions),
      categoriesTried: unique(
        routines.map(routine => routine?.category),
      ).filter(categoryById),
      recentRoutines: sessions.reduce(withRecentRoutine, []),
    },
  };
};

export const toPlainRecords = (
  { progress, settings, outfit, ...records },
  sessions,
) => ({
  progress,
  settings,
  sessions,
  ownedItems: Object.entries(records.ownedItems).map(([itemId, seconds]) => ({
    itemId,
    purchasedAt: isoAt(seconds),
    equipped: Object.values(outfit).includes(itemId),
  })),
  earnedBadges: Object.entries(records.earnedBadges).map(
    ([badgeId, stamp]) => ({
      badgeId,
      earnedAt: isoAt(stamp[0]),
      localDate: dateOfStamp(stamp),
    }),
  ),
});

export const readPlainRecords = device => {
  const log = openSessionLog(device.storage);
  const records = openVault(device, log).load();
  return toPlainRecords(
    records,
    mergeSessions(everyMonth().flatMap(log.read), records.unloggedSessions),
  );
};

export const writePlainRecords = (storage, plain) => {
  const {
    progress = {},
    settings,
    sessions = [],
    ownedItems = [],
    earnedBadges = [],
  } = plain;
  const worn = ownedItems
    .filter(item => item.equipped)
    .map(item => itemById(item.itemId))
    .filter(Boolean);
  const log = openSessionLog(storage);
  const vault = openVault({ storage }, log);

  vault.erase();
  sessions.slice(0, -1).forEach(log.add);
  vault.save({
    ...summaryOf(sessions),
    progress: {
      ...freshRecords.progress,
      level: levelAt(progress.xp ?? 0),
      ...progress,
    },
    settings: { ...freshRecords.settings, ...settings },
    ownedItems: Object.fromEntries(
      ownedItems.map(item => [item.itemId, secondsAt(item.purchasedAt)]),
    ),
    outfit: {
      ...freshRecords.outfit,
      ...Object.fromEntries(worn.map(item => [item.slot, item.id])),
    },
    earnedBadges: Object.fromEntries(
      earnedBadges.map(badge => [badge.badgeId, badgeStamp(badge)]),
    ),
    unloggedSessions: sessions.slice(-1),
    pastOffsets: [[0, TOKYO]],
  });
};
