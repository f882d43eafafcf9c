import { selectReminderTrouble } from '../../src/store/selectors';
import { nativeNotifee, os } from '../support/notifeeModel';
import {
  alarmTimes,
  launch,
  reminders,
  settle,
} from '../support/reminderPhone';

const THREE = ['10:30', '13:30', '16:30'];

const troubleOf = ({ store }) => selectReminderTrouble(store.getState());

const wait = async seconds => {
  for (let second = 0; second < seconds; second++) {
    await settle();
    await jest.advanceTimersByTimeAsync(1000);
  }
  await settle();
};

/** Holds up the next native `call` until the returned function is called. */
const holdUp = call => {
  const real = nativeNotifee[call];
  let release;
  const released = new Promise(resolve => (release = resolve));
  jest
    .spyOn(nativeNotifee, call)
    .mockImplementationOnce((...args) => released.then(() => real(...args)));
  return release;
};

test('a change of settings cancels all and then schedules, and a renewal only schedules', async () => {
  const { actions } = await launch();
  const calls = [];
  for (const name of ['cancelAll', 'schedule']) {
    jest
      .spyOn(reminders, name)
      .mockImplementation(async () => calls.push(name));
  }
  actions.changeReminders({ remindersPerDay: 3 });
  await settle();
  await actions.refresh();
  expect(calls).toEqual(['cancelAll', 'schedule', 'schedule']);
});

test.each([
  'getNotificationSettings',
  'getTriggerNotificationIds',
  'createTriggerNotification',
])(
  'later changes take effect when %s does not answer, and when it at last does',
  async call => {
    const app = await launch();
    const release = holdUp(call);
    app.actions.changeReminders({ remindersPerDay: 5 });
    await wait(1);
    app.actions.changeReminders({ remindersPerDay: 3 });
    await wait(5);
    expect([alarmTimes(), troubleOf(app)]).toEqual([THREE, null]);
    release();
    await wait(1);
    expect(alarmTimes()).toEqual(THREE);
  },
);

test.each([
  ['switching off', actions => actions.switchReminders(false)],
  ['deleting all', actions => actions.eraseEverything()],
])('%s leaves none, though the permission cannot be read', async (_, act) => {
  const { actions } = await launch();
  jest
    .spyOn(nativeNotifee, 'getNotificationSettings')
    .mockRejectedValue(new Error('Busy.'));
  act(actions);
  await settle();
  expect(alarmTimes()).toEqual([]);
});

test('rows that outlast a cancel are reported', async () => {
  const app = await launch();
  jest.spyOn(os.rows, 'delete').mockReturnValue(false);
  await app.actions.switchReminders(false);
  await app.actions.refresh();
  expect(troubleOf(app)).toBe('refused');
});

test('30 quick changes on a slow phone reach the last plan in two runs', async () => {
  const { actions } = await launch();
  const schedule = jest.spyOn(reminders, 'schedule');
  const release = holdUp('createTriggerNotification');
  for (let change = 0; change < 30; change++) {
    actions.changeReminders({ remindersPerDay: [5, 1, 3][change % 3] });
    await settle();
  }
  release();
  await wait(20);
  expect(alarmTimes()).toEqual(THREE);
  expect(schedule).toHaveBeenCalledTimes(2);
});

test('a permission that arrives after deleting all leaves reminders off', async () => {
  const { actions, stored } = await launch({ remindersOn: false });
  const release = holdUp('requestPermission');
  actions.switchReminders(true);
  actions.eraseEverything();
  release();
  await settle();
  expect([stored().settings.remindersOn, alarmTimes()]).toEqual([false, []]);
});

test('a withdrawn permission is noted across a restart, until it is given again', async () => {
  const { actions, restart } = await launch();
  os.status = 0;
  await actions.refresh();
  const app = await restart();
  expect([troubleOf(app), alarmTimes()]).toEqual(['denied', []]);
  os.status = 1;
  await app.actions.refresh();
  expect([troubleOf(app), alarmTimes()]).toEqual([null, []]);
});
