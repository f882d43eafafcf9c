import { dateOf, isoOf } from '../utils/calendar';
import { stageAt } from './growth';
import { shownStreak } from './streak';

export const widgetSnapshot = (progress, moment) => {
  const stage = stageAt(progress.level);
  return {
    neckStage: stage,
    sproutStage: stage,
    skyStage: stage,
    streak: shownStreak(progress, dateOf(moment)),
    lastCareDate: progress.lastCareDate,
    updatedAt: isoOf(moment),
  };
};
