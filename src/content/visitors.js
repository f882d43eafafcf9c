import visitorRows from './data/visitors.json';

/** Who comes to the garden. `months` run in order from the month of arrival. */
export const visitors = visitorRows;
