import { followDevice } from '../../src/store/followDevice';
import { createTestPhone, doSession } from '../support/testPhone';

const settle = () => jest.advanceTimersByTimeAsync(1000);

const start = () => {
  const testPhone = createTestPhone();
  const store = testPhone.launch();
  followDevice(store, testPhone.device);
  return { ...testPhone, store, actions: store.actions };
};

beforeEach(() => jest.useFakeTimers());

test('quick changes leave exactly the last plan, however slow the phone is', async () => {
  const { actions, device, phone } = start();
  const { schedule } = device.reminders;
  const delays = [90, 50, 10];
  device.reminders.schedule = async (...plan) => {
    await new Promise(resolve => setTimeout(resolve, delays.shift()));
    await schedule(...plan);
  };
  await actions.switchReminders(true);
  for (const remindersPerDay of [5, 1, 3]) {
    await jest.advanceTimersByTimeAsync(5);
    actions.changeReminders({ remindersPerDay });
  }
  await settle();
  expect(phone.reminders).toEqual(['10:30', '13:30', '16:30']);
});

test('switching off while permission is being asked stays off', async () => {
  const { actions, stored } = start();
  await Promise.all([
    actions.switchReminders(true),
    actions.switchReminders(false),
  ]);
  expect(stored().settings.remindersOn).toBe(false);
});

test('permission withdrawn in system settings turns reminders off at the next foreground', async () => {
  const { actions, phone, store } = start();
  await actions.switchReminders(true);
  await settle();
  phone.setAppState('background');
  phone.setPermission('denied');
  phone.setAppState('active');
  await settle();
  expect(store.getState().records.settings).toMatchObject({
    remindersOn: false,
    remindersBlocked: true,
  });
  expect(phone.reminders).toEqual([]);
});

test('a scheduler that fails is reported, and tried again at the next foreground', async () => {
  const { actions, device, phone, store } = start();
  await settle();
  jest
    .spyOn(device.reminders, 'schedule')
    .mockRejectedValueOnce(new Error('No alarms.'));
  await actions.switchReminders(true);
  await settle();
  expect(store.getState().reminderTrouble).toBe('refused');
  phone.setAppState('active');
  await settle();
  expect([store.getState().reminderTrouble, phone.reminders]).toEqual([
    null,
    ['13:30'],
  ]);
});

test('an open app moves itself and the widget to each new day', async () => {
  const { store, phone, setClock } = start();
  doSession(store);
  setClock('2027-03-11T00:00');
  await jest.advanceTimersByTimeAsync(15 * 3_600_000);
  expect([store.getState().today, phone.widget.streak]).toEqual([
    '2027-03-11',
    1,
  ]);
  setClock('2027-03-12T00:00');
  await jest.advanceTimersByTimeAsync(24 * 3_600_000);
  expect([store.getState().today, phone.widget.streak]).toEqual([
    '2027-03-12',
    0,
  ]);
});
