import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { takesTaps } from '../../src/components/ui/tapGuard';
import { player } from '../../src/constants/wording/care';
import { dailyRoutineOn } from '../../src/content/routines';
import PlayerHeader from '../../src/screens/player/components/PlayerHeader';
import {
  comeBackAt,
  pass,
  press,
  pressAtOnce,
  renderApp,
  settle,
  words,
} from '../support/renderApp';

const [firstStep] = dailyRoutineOn('2027-03-10').steps;

// A Player keeps one handler for as long as it lives, which tells it from another.
const players = () =>
  screen.UNSAFE_queryAllByType(PlayerHeader).map(({ props }) => props.onStop);

test.each([
  ['its button', () => press('今日の1分')],
  ['the widget', ({ phone }) => act(async () => phone.tapWidget())],
])('%s shows the Player that waited behind Home', async (_, open) => {
  const app = await renderApp();
  const [waiting] = players();
  expect(words()).not.toContain(firstStep.cue);

  await open(app);
  expect(words()).toContain(firstStep.cue);
  expect(players()).toEqual([waiting]);
});

test('while it waits it says nothing, times nothing and leaves Back alone', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { phone, stored } = await renderApp({
    records: { settings: { voiceOn: true } },
  });
  await pass(70);
  expect(players()).toHaveLength(1);
  expect(phone).toMatchObject({
    announced: [],
    spoken: [],
    pulses: 0,
    awake: false,
  });
  expect(stored().sessions).toEqual([]);
  expect(listen.mock.calls.map(([, onBack]) => onBack())).not.toContain(true);
});

test('its session begins at the tap, with the whole lead-in', async () => {
  const { phone, setClock, stored } = await renderApp();
  await pass(10);
  setClock('2027-03-10T09:40');
  await press('今日の1分');
  expect(phone.announced).toEqual([`${firstStep.cue}。${firstStep.advice}`]);

  await pass(62);
  expect(stored().sessions).toEqual([]);
  await pass(1);
  expect(stored().sessions).toMatchObject([
    { startedAt: '2027-03-10T00:40:00.000Z' },
  ]);
});

test('a new day puts its own minute in its place, and holds no tap', async () => {
  const app = await renderApp();
  await settle();
  await comeBackAt(app, '2027-03-11T08:00');
  expect(takesTaps()).toBe(true);
  const [waiting] = players();

  await pressAtOnce('今日の1分');
  expect(takesTaps()).toBe(false);
  expect(words()).toContain(dailyRoutineOn('2027-03-11').steps[0].cue);
  expect(players()).toEqual([waiting]);
});

test('midnight in a session prepares no second Player', async () => {
  const app = await renderApp();
  await press('今日の1分');
  await comeBackAt(app, '2027-03-11T00:00');
  expect(players()).toHaveLength(1);
});

test('another routine keeps nothing of it', async () => {
  await renderApp();
  await press('じっくり2分');
  expect(words()).toContain(player.timeLeft(120));
  expect(players()).toHaveLength(1);
});
