import { visitors } from '../../src/content/visitors';
import {
  selectFlowersFound,
  selectRecentFlowers,
  selectVisitorToday,
} from '../../src/store/selectors';
import { createTestPhone, doSession } from '../support/testPhone';
import { life } from '../support/users';

test("a visitor comes with the day's care, and stays until the day ends", () => {
  const { launch, setClock } = createTestPhone({ records: life({ days: 1 }) });
  const visitAtLaunch = () => selectVisitorToday(launch().getState());
  expect(visitAtLaunch()).toBeNull();
  doSession(launch());
  expect(visitAtLaunch()).toEqual({
    visitor: visitors.find(({ id }) => id === 'honeybee'),
    meeting: 0,
  });
  setClock('2027-03-11T00:00');
  expect(visitAtLaunch()).toBeNull();
});

test('the garden knows its flowers, and each selector gives the same object again', () => {
  const store = createTestPhone({ records: life({ days: 1 }) }).launch();
  doSession(store);
  const state = store.getState();
  expect(selectRecentFlowers(state)).toEqual(['rapeBlossom', 'peach']);
  expect(selectFlowersFound(state)).toEqual(['peach', 'rapeBlossom']);
  for (const select of [
    selectVisitorToday,
    selectRecentFlowers,
    selectFlowersFound,
  ]) {
    expect(select(state)).toBe(select(state));
  }
});

test('a clock set back to a day of care finds nothing twice', () => {
  const { launch, setClock } = createTestPhone({ records: life({ days: 30 }) });
  const store = launch();
  const { finds } = store.getState().records;
  setClock('2027-02-12T09:00');
  doSession(store);
  expect(store.getState().records.finds).toEqual(finds);
});
