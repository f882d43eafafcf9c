import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { guidesOf } from '../../src/character/guides/guides';
import { props } from '../../src/character/guides/props';
import { headLayersOf } from '../../src/character/layers';
import { choreograph } from '../../src/character/motion/choreography';
import { poseAt } from '../../src/character/motion/timeline';
import { geometryOf } from '../../src/character/rig/geometry';
import { actShapes, figureShapes } from '../../src/character/stills';
import { player } from '../../src/constants/wording/care';
import { safety } from '../../src/constants/wording/common';
import { moves } from '../../src/content/moves';
import {
  categoryById,
  dailyRoutineOn,
  routines,
} from '../../src/content/routines';
import { posed } from '../../src/drawing/shapes';
import { LEAD_IN_MS } from '../../src/rules/playback';
import { withRests } from '../../src/rules/rests';
import { dialog, wordsAt, wordsIn } from '../support/finders';
import {
  barsDrawn,
  isDrawn,
  looksDrawn,
  ringsDrawn,
  skiesDrawn,
} from '../support/pictures';
import { pass, press, renderApp, settle, words } from '../support/renderApp';
import { failWrites } from '../support/testPhone';
import { dressed } from '../support/users';

const LEAD_IN_SEC = LEAD_IN_MS / 1000;
const daily = dailyRoutineOn('2027-03-10');
const { steps } = daily;

const timeLeftAfter = seconds => player.timeLeft(daily.durationSec - seconds);

/** Plays 今日の1分 for `seconds` after its lead-in. */
const play = async (seconds, options) => {
  const app = await renderApp(options);
  await press('今日の1分');
  await pass(LEAD_IN_SEC + seconds);
  return app;
};

test("the lead-in counts down under the first cue, with the user's own めぶまる", async () => {
  await play(-2, { records: dressed.records });
  expect(words()).toContain(`${timeLeftAfter(0)}やめる`);
  expect(words()).toContain(
    `${steps[0].cue}${steps[0].advice}${player.rest}まもなく はじまります鏡のように まねしてね${daily.title}2`,
  );
  expect(ringsDrawn()).toEqual([67]);
  expect(looksDrawn()).toEqual(dressed.asDrawn);
  expect(skiesDrawn()).toEqual([2]);
});

test('every step is shown and announced, and ends on time with one pulse', async () => {
  const { phone, stored } = await play(0);
  for (const [index, { cue, advice, durationSec }] of steps.entries()) {
    const next = steps[index + 1];
    expect(phone.announced.at(-1)).toBe(`${cue}。${advice}`);
    expect(words()).toContain(
      `${cue}${advice}${player.rest}${next ? 'つぎは' : 'これで さいご'}`,
    );
    expect(words()).toContain(
      `${next?.cue ?? player.lastHint}${daily.title}${durationSec}一時停止`,
    );
    expect(wordsAt(`${steps.length}ステップ中 ${index + 1}番目`)).toBe(
      `${index + 1} / ${steps.length}`,
    );
    await pass(durationSec - 0.25);
    expect([phone.pulses, phone.awake]).toEqual([index, true]);
    await pass(0.25);
  }
  expect([phone.pulses, phone.awake]).toEqual([steps.length, false]);
  expect(screen.getByLabelText('XP +10')).toBeOnTheScreen();
  expect(stored().sessions).toMatchObject([{ routineId: daily.id }]);
});

test('the ring empties through a step, and the bars fill through the routine', async () => {
  const [first, { durationSec }, ...later] = steps;
  await play(first.durationSec + 2);
  const percent = seconds => Math.round((100 * seconds) / durationSec);
  expect(wordsAt(`のこり ${durationSec - 2}秒`)).toBe(`${durationSec - 2}`);
  expect(ringsDrawn()).toEqual([percent(durationSec - 2)]);
  expect(barsDrawn()).toEqual([100, percent(2), ...later.map(() => 0)]);
});

test('めぶまる and the guides hold the move through a pause, then go on', async () => {
  const { stage, outfit } = dressed.look;
  const acts = choreograph(daily, stage);
  const atSec = Math.round(acts[1].keySec);
  const figure = figureShapes(poseAt(acts, atSec), stage, outfit);
  const arrowBack = guidesOf(acts[1], stage).at(-1).shapes;
  await play(atSec, { records: dressed.records });
  await press('一時停止');
  await pass(2);
  expect(isDrawn(figure)).toBe(true);
  expect(isDrawn(actShapes(acts[1], stage, outfit, atSec))).toBe(true);
  expect(isDrawn(arrowBack)).toBe(false);

  await press('再開');
  await pass(1);
  expect(isDrawn(figure)).toBe(false);
});

test('the word under the figure changes on the moment, counts repeats, and says when paused', async () => {
  const [repeat, stretch] = choreograph(daily, 0);
  const secondRound = repeat.phases.find(phase => phase.round === 2);
  await play(secondRound.startSec - 0.02);
  expect(words()).toContain('もどして1 / 2');
  await pass(0.04);
  expect(words()).toContain('ひいて2 / 2');
  await pass(stretch.keySec + 1 - secondRound.startSec);
  expect(words()).toContain(`そのまま${steps[1].cue}`);
  await press('一時停止');
  expect(words()).toContain(`一時停止中${steps[1].cue}`);
});

test('resting a move turns it into quiet breathing, until 設定 brings it back', async () => {
  const { phone, stored } = await play(2);
  const [{ animationKey, cue }] = steps;
  await press('この動きは お休み');
  expect(phone.announced.at(-1)).toBe(
    `しずかに 息をする。「${cue}」は お休み中`,
  );
  await pass(3);
  const [{ ready }] = choreograph(withRests(daily, [animationKey]), 0);
  expect(isDrawn(posed(headLayersOf({}), geometryOf(ready, 0)))).toBe(true);
  expect(stored().settings.restedMoves).toEqual([animationKey]);

  await press('やめる');
  await press('ホームへもどる');
  await press('設定');
  await press(`${cue} もどす`);
  expect(stored().settings.restedMoves).toEqual([]);
  expect(words()).not.toContain('お休み中の動き');
});

test('a rest that cannot be saved says so, and the move goes on', async () => {
  const { storage } = await play(2);
  failWrites(storage);
  await press('この動きは お休み');
  expect(words()).toContain('保存できませんでした');
  expect(words()).toContain(steps[0].advice);
});

test("a move's prop comes with its step", async () => {
  const firstWithProp = routine =>
    routine.steps.findIndex(step => moves[step.animationKey].props);
  const routine = routines.find(
    one => categoryById(one.category) && firstWithProp(one) > 0,
  );
  const { move, keySec } = choreograph(routine, 0)[firstWithProp(routine)];
  const { shapes } = props[move.props[0]];
  await renderApp();
  await press('ケアをえらぶ');
  await press(new RegExp(`^${categoryById(routine.category).title}`));
  await press(new RegExp(`^${routine.title}`));
  expect(isDrawn(shapes)).toBe(false);
  await pass(LEAD_IN_SEC + keySec);
  expect(isDrawn(shapes)).toBe(true);
});

test('a session that cannot be saved waits for a retry, and needs no vibration', async () => {
  const { storage, stored, phone } = await play(0, {
    records: { settings: { hapticsOn: false } },
  });
  const mend = failWrites(storage);
  await pass(daily.durationSec);
  expect(words()).toContain('保存できませんでした');
  expect(stored().progress.xp).toBe(0);

  mend();
  await press('もういちど ためす');
  expect(words()).toContain('おつかれさま！');
  expect([stored().progress.xp, phone.pulses]).toEqual([10, 0]);
});

test('a session that cannot be saved can be left behind', async () => {
  const { storage, stored } = await play(0);
  failWrites(storage);
  await pass(daily.durationSec);
  await press('記録せずに もどる');
  expect(words()).toContain('れんぞく 0日');
  expect(stored().sessions).toEqual([]);
});

test.each(['inactive', 'background'])(
  'the session pauses while %s, until the user resumes',
  async state => {
    const { phone } = await play(2);
    await act(async () => phone.setAppState(state));
    await pass(30);
    await act(async () => phone.setAppState('active'));
    await pass(5);
    expect(words()).toContain(timeLeftAfter(2));
    expect(phone.awake).toBe(false);

    await press('再開');
    await pass(1);
    expect(words()).toContain(timeLeftAfter(3));
  },
);

test('Stop halts at once, moves focus in and out, and can be taken back', async () => {
  const { phone } = await play(2);
  await press('やめる');
  await pass(10);
  expect(words()).toContain(timeLeftAfter(2));
  expect(phone.focusMoves).toBe(1);

  await press('つづける');
  await pass(1);
  expect(words()).toContain(timeLeftAfter(3));
  expect(phone.focusMoves).toBe(2);
});

test('closing the warning without an answer leaves the session paused', async () => {
  await play(2);
  await press('やめる');
  await settle();
  await act(async () => fireEvent(dialog(), 'requestClose'));
  await pass(2);
  expect(words()).not.toContain(safety.warning);
  expect(words()).toContain(timeLeftAfter(2));
});

test("Android's Back stops with the warning, and leaving records nothing", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { stored } = await play(2);
  const [, pressBack] = listen.mock.lastCall;
  await act(async () => expect(pressBack()).toBe(true));
  expect(wordsIn(dialog())).toContain(safety.warning);

  await press('ホームへもどる');
  expect(words()).toContain('れんぞく 0日');
  expect(stored().sessions).toEqual([]);
});
