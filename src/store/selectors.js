import { totalsOn } from '../rules/dayTotals';
import { stageAt } from '../rules/growth';
import { isWelcomeDue, runOn } from '../rules/streak';

export const selectRecords = state => state.records;

export const selectProgress = state => state.records.progress;

export const selectSettings = state => state.records.settings;

export const selectOutfit = state => state.records.outfit;

export const selectStage = state => stageAt(state.records.progress.level);

export const selectStreak = state =>
  runOn(state.records.progress, state.today).days;

export const selectIsDoneToday = state =>
  totalsOn(state.records, state.today) !== undefined;

export const selectIsWelcomeDue = state =>
  isWelcomeDue(state.records.progress, state.today);
