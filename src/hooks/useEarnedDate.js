import { useDevice, useSelected } from '../context/AppContext';
import { dateOf } from '../utils/calendar';

/** The local date on which `badge` was earned, or null while it is locked. */
export const useEarnedDate = badge => {
  const { clock } = useDevice();
  const seconds = useSelected(state => state.records.earnedBadges[badge.id]);
  return seconds === undefined ? null : dateOf(clock.at(seconds * 1000));
};
