import { epochSecondsOf } from '../utils/calendar';

/** 'worn', 'owned', 'affordable' or 'tooDear'. */
export const standingOf = (item, { ownedItems, outfit, progress }) => {
  if (item.id in ownedItems) {
    return outfit[item.slot] === item.id ? 'worn' : 'owned';
  }
  return item.price <= progress.coins ? 'affordable' : 'tooDear';
};

export const wearing = (outfit, item) => ({ ...outfit, [item.slot]: item.id });

export const afterPurchase = (records, item, moment) =>
  standingOf(item, records) === 'affordable'
    ? {
        ...records,
        progress: {
          ...records.progress,
          coins: records.progress.coins - item.price,
        },
        ownedItems: {
          ...records.ownedItems,
          [item.id]: epochSecondsOf(moment),
        },
        outfit: wearing(records.outfit, item),
      }
    : records;

export const afterToggle = (records, item) => {
  switch (standingOf(item, records)) {
    case 'worn':
      return { ...records, outfit: { ...records.outfit, [item.slot]: null } };
    case 'owned':
      return { ...records, outfit: wearing(records.outfit, item) };
    default:
      return records;
  }
};
