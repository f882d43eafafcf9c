import fc from 'fast-check';
import {
  msUntilTick,
  newPlayback,
  nextPlayback,
  positionIn,
} from '../../src/rules/playback';
import { SEED } from '../support/testPhone';

const play = (...events) =>
  events.reduce(
    (playback, [type, atMs]) => nextPlayback(playback, { type, atMs }),
    newPlayback(2, 0),
  );

test('paused time does not count', () => {
  expect(
    play(
      ['start', 0],
      ['pause', 400],
      ['tick', 900],
      ['resume', 60_000],
      ['tick', 60_100],
    ),
  ).toMatchObject({ status: 'playing', elapsedMs: 500 });
});

test('only the user resumes', () => {
  expect(play(['start', 0], ['pause', 400], ['start', 500]).status).toBe(
    'paused',
  );
});

test('a freeze of over two seconds pauses and skips nothing', () => {
  expect(play(['start', 0], ['tick', 300], ['tick', 2301])).toMatchObject({
    status: 'paused',
    elapsedMs: 300,
  });
});

test('a tick finishes a session, and a pause at the last moment does not', () => {
  expect(play(['start', 0], ['tick', 1900], ['tick', 2100])).toMatchObject({
    status: 'finished',
    elapsedMs: 2000,
  });
  expect(play(['start', 0], ['tick', 1900], ['pause', 2100]).status).toBe(
    'paused',
  );
});

test.each([
  [-3000, { index: 0, ended: 0, leftMs: 6000 }],
  [5999, { index: 0, ended: 0, leftMs: 1 }],
  [6000, { index: 1, ended: 1, leftMs: 12_000 }],
  [18_000, { index: 1, ended: 2, leftMs: 0 }],
])('at %i ms the position is %j', (elapsedMs, position) => {
  expect(
    positionIn([{ durationSec: 6 }, { durationSec: 12 }], elapsedMs),
  ).toEqual(position);
});

test('late ticks never add up', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(900), { minLength: 1 }), delays => {
      let atMs = 0;
      let playback = nextPlayback(newPlayback(120), { type: 'start', atMs });
      for (let tick = 0; playback.status === 'playing'; tick++) {
        atMs += msUntilTick(playback, atMs) + delays[tick % delays.length];
        playback = nextPlayback(playback, { type: 'tick', atMs });
      }
      expect(atMs).toBeGreaterThanOrEqual(123_000);
      expect(atMs).toBeLessThanOrEqual(123_000 + Math.max(...delays));
    }),
    { seed: SEED },
  );
});
