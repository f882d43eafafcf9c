import memoizeOne from 'memoize-one';
import { flowers } from '../content/flowers';
import { totalsOn } from '../rules/dayTotals';
import { flowerOn } from '../rules/finds/almanac';
import { visitOn } from '../rules/finds/visits';
import { stageAt } from '../rules/growth';
import { isWelcomeDue, runOn } from '../rules/streak';

export const selectRecords = state => state.records;

export const selectProgress = state => state.records.progress;

export const selectSettings = state => state.records.settings;

/** 'denied', 'refused', 'unanswered' while the permission is being asked for, or null. */
export const selectReminderTrouble = state =>
  selectSettings(state).remindersBlocked ? 'denied' : state.reminderTrouble;

export const selectOutfit = state => state.records.outfit;

export const selectStage = state => stageAt(state.records.progress.level);

export const selectStreak = state =>
  runOn(state.records.progress, state.today).days;

export const selectIsDoneToday = state =>
  totalsOn(state.records, state.today) !== undefined;

export const selectIsWelcomeDue = state =>
  isWelcomeDue(state.records.progress, state.today);

export const selectFinds = state => state.records.finds;

// A selector must give the same object until the state changes.
const visitOf = memoizeOne(visitOn);
const flowersOn = memoizeOne(dates => dates.map(date => flowerOn(date).id));
const flowersAmong = memoizeOne(found =>
  flowers.map(flower => flower.id).filter(id => id in found),
);

/** { visitor, meeting }, or null. Nobody comes before the day's care. */
export const selectVisitorToday = state =>
  selectIsDoneToday(state) ? visitOf(selectFinds(state), state.today) : null;

/** The ids of what the last ten days of care planted, newest first. */
export const selectRecentFlowers = state =>
  flowersOn(selectFinds(state).recentDates);

/** Ids, from January to December. */
export const selectFlowersFound = state =>
  flowersAmong(selectFinds(state).flower);
