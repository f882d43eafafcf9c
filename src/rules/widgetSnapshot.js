import { dateOf, isoOf } from '../utils/calendar';
import { stageAt } from './growth';
import { runOn } from './streak';

export const widgetSnapshot = (progress, moment) => {
  const stage = stageAt(progress.level);
  const run = runOn(progress, dateOf(moment));
  return {
    neckStage: stage,
    sproutStage: stage,
    skyStage: stage,
    streak: run.days,
    lastCareDate: run.lastDate,
    updatedAt: isoOf(moment),
  };
};
