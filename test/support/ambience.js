import { ambienceOn, hourAt } from '../../src/rules/ambience';
import { dateOf } from '../../src/utils/calendar';

export const ambienceAt = moment => ambienceOn(dateOf(moment), hourAt(moment));
