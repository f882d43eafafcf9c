import { act, screen } from '@testing-library/react-native';
import { routineById } from '../../src/content/routines';
import { pass, press, renderApp, words } from '../support/renderApp';
import { failWrites } from '../support/testPhone';

test('every cue is announced, and each step ends on time with one pulse', async () => {
  const { phone, stored } = await renderApp();
  await press('今日の1分');
  await pass(3);
  for (const [index, step] of routineById('daily-minute').steps.entries()) {
    expect(phone.announced.at(-1)).toContain(step.cue);
    await pass(step.durationSec - 0.25);
    expect([phone.pulses, phone.awake]).toEqual([index, true]);
    await pass(0.25);
  }
  expect([phone.pulses, phone.awake]).toEqual([6, false]);
  expect(screen.getByLabelText('XP +10')).toBeOnTheScreen();
  expect(stored().sessions).toHaveLength(1);
});

test('a session that cannot be saved waits for a retry, and needs no vibration', async () => {
  const { storage, stored, phone } = await renderApp({
    records: { settings: { hapticsOn: false } },
  });
  const mend = failWrites(storage);
  await press('今日の1分');
  await pass(63);
  expect(words()).toContain('保存できませんでした');
  expect(stored().progress.xp).toBe(0);

  mend();
  await press('もういちど ためす');
  expect(words()).toContain('おつかれさま！');
  expect([stored().progress.xp, phone.pulses]).toEqual([10, 0]);
});

test.each(['inactive', 'background'])(
  'the session pauses while %s, until the user resumes',
  async state => {
    const { phone } = await renderApp();
    await press('今日の1分');
    await pass(5);
    await act(async () => phone.setAppState(state));
    await pass(30);
    await act(async () => phone.setAppState('active'));
    await pass(5);
    expect(words()).toContain('のこり 0:58');
    expect(phone.awake).toBe(false);

    await press('再開');
    await pass(1);
    expect(words()).toContain('のこり 0:57');
  },
);

test('Stop halts at once, moves focus in and out, and can be taken back', async () => {
  const { phone } = await renderApp();
  await press('今日の1分');
  await pass(5);
  await press('やめる');
  await pass(10);
  expect(words()).toContain('のこり 0:58');
  expect(phone.focusMoves).toBe(1);

  await press('つづける');
  await pass(1);
  expect(words()).toContain('のこり 0:57');
  expect(phone.focusMoves).toBe(2);
});
