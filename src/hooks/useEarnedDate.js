import { useSelected } from '../context/AppContext';
import { dateOfStamp } from '../utils/calendar';

/** The date of the session that earned `badge`, or null while it is locked. */
export const useEarnedDate = badge => {
  const stamp = useSelected(state => state.records.earnedBadges[badge.id]);
  return stamp ? dateOfStamp(stamp) : null;
};
