import fc from 'fast-check';
import { items } from '../../src/content/items';
import { moves } from '../../src/content/moves';
import { routines } from '../../src/content/routines';
import { addDays, dateOf, timeOf } from '../../src/utils/calendar';
import { beginSession } from './testPhone';

const anyItem = fc.constantFrom(...items.filter(item => item.price <= 60));
const anyTime = fc.nat(95).map(quarter => timeOf(quarter * 15));
const event = (weight, name, ...values) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...values),
});

/** [name, ...values]: an action of the store, or something that the phone does. */
export const anyEvent = fc.oneof(
  event(40, 'care', fc.constantFrom(...routines.map(({ id }) => id))),
  event(25, 'care', fc.constant('eye-level')),
  event(6, 'careOverMidnight'),
  event(10, 'purchase', anyItem),
  event(8, 'toggleWorn', anyItem),
  event(
    3,
    'changeReminders',
    fc.record({ windowStart: anyTime, windowEnd: anyTime }),
  ),
  event(2, 'switchHaptics', fc.boolean()),
  event(2, 'toggleRested', fc.constantFrom(...Object.keys(moves))),
  event(6, 'restart'),
  event(
    8,
    'travel',
    fc.integer({ min: -80, max: 120 }),
    fc.constantFrom(-720, -300, 0, 345, 540, 840),
  ),
  event(3, 'travel', fc.constantFrom(-9000, -200, 200, 9000), fc.constant(540)),
  event(1, 'eraseEverything'),
);

export const careOverMidnight = (store, { device, setClock }) => {
  const now = device.clock.now();
  setClock(`${dateOf(now)}T23:59:30`, now.utcOffsetMin);
  const begun = beginSession(store);
  setClock(`${addDays(dateOf(now), 1)}T00:00:33`, now.utcOffsetMin);
  store.actions.finishSession(begun);
};

export const travel = ({ device, setClock }, hours, zone) => {
  const wall = new Date(
    device.clock.now().epochMs + (hours * 60 + zone) * 60_000,
  );
  setClock(wall.toISOString().slice(0, -1), zone);
};
