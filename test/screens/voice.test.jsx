import { act, screen } from '@testing-library/react-native';
import { eyeLevel } from '../../src/constants/wording/care';
import { common, voiceWords } from '../../src/constants/wording/common';
import { settingsWords } from '../../src/constants/wording/settings';
import { pass, press, renderApp, words } from '../support/renderApp';
import { failWrites } from '../support/testPhone';

const MONDAY = '2027-03-08T09:00';
const TILT = '頭を 右へ そっとたおす';

const toggle = () => press('声のガイド', 'switch');

const isSwitchOn = () =>
  screen.queryByRole('switch', { name: '声のガイド', checked: true }) !== null;

const open = async (label, { voiceOn = true, prepare } = {}) => {
  const app = await renderApp({
    records: { settings: { voiceOn } },
    prepare: testPhone => {
      testPhone.setClock(MONDAY);
      prepare?.(testPhone);
    },
  });
  await press(label);
  return app;
};

describe('in the Player', () => {
  test('a whole minute is heard in order, on time, and its last words outlive the screen', async () => {
    const { phone, stored } = await open('今日の1分');
    await pass(2.5);
    expect(phone.spoken).toEqual([]);
    for (let half = 0; half <= 120; half++) {
      await pass(0.5);
    }
    const hold = 'そのまま/気持ちいいところで 止めましょう/もどして';
    expect(phone.spoken.join('/')).toBe(
      [
        `${TILT}/${hold}`,
        `頭を 左へ そっとたおす/${hold}`,
        '肩を上げて ゆっくりおろす/おろして/上げて/おろして/上げて/おろして',
        '鼻からすって 口からはく/はいて/すって/はいて',
        voiceWords.farewell,
      ].join('/'),
    );
    expect(words()).toContain('おわる');
    expect([phone.isSilenced, stored().sessions.length]).toEqual([false, 1]);
  });

  test('the engine is left alone until the switch is on, which is remembered', async () => {
    const { phone, device, stored } = await open('今日の1分', {
      voiceOn: false,
      prepare: testPhone => jest.spyOn(testPhone.device.voice, 'prepare'),
    });
    await pass(8);
    expect(device.voice.prepare).not.toHaveBeenCalled();
    await toggle();
    expect(phone.spoken).toEqual([TILT]);
    expect([isSwitchOn(), stored().settings.voiceOn]).toEqual([true, true]);
  });

  test.each([
    ['一時停止', () => press('一時停止'), () => press('再開')],
    ['やめる', () => press('やめる'), () => press('つづける')],
    ['the switch', toggle, toggle],
    [
      'the background',
      phone => act(async () => phone.setAppState('background')),
      async phone => {
        await act(async () => phone.setAppState('active'));
        await press('再開');
      },
    ],
    [
      'a screen reader',
      phone => act(async () => phone.setScreenReader(true)),
      phone => act(async () => phone.setScreenReader(false)),
    ],
  ])(
    '%s silences it at once, and it comes back with the cue',
    async (_, interrupt, goOn) => {
      const { phone } = await open('今日の1分');
      await pass(4);
      expect(phone.isSilenced).toBe(false);
      await interrupt(phone);
      expect(phone.isSilenced).toBe(true);
      await pass(4);
      expect(phone.spoken).toEqual([TILT]);
      await goOn(phone);
      expect(phone.spoken).toEqual([TILT, TILT]);
    },
  );

  test('resting a move speaks the breathing that takes its place', async () => {
    const { phone } = await open('今日の1分');
    await pass(4);
    await press('この動きは お休み');
    expect(phone.spoken).toEqual([TILT, 'しずかに 息をする']);
  });

  test('with no Japanese voice it says so, and goes on in silence', async () => {
    const { phone } = await open('今日の1分', {
      prepare: testPhone => testPhone.phone.setVoice(false),
    });
    await pass(20);
    expect(words()).toContain(voiceWords.notes.missing);
    expect([phone.spoken, phone.pulses]).toEqual([[], 1]);
    await toggle();
    expect(words()).not.toContain(voiceWords.notes.missing);
  });
});

describe('in 目線チャレンジ', () => {
  test('the hints, the count and the end are heard', async () => {
    const { phone } = await open('目線チャレンジ');
    for (const [pitch, seconds] of [
      [85, 3],
      [40, 2],
      [120, 2],
      [85, 14],
    ]) {
      phone.setPitch(pitch);
      await pass(seconds);
    }
    const { low, inside, high } = eyeLevel.hints;
    expect(phone.spoken).toEqual([
      eyeLevel.advice,
      inside,
      low,
      high,
      inside,
      'のこり 10秒',
      'のこり 5秒',
      voiceWords.farewell,
    ]);
    expect(phone.isSilenced).toBe(false);
  });

  test('going back silences it', async () => {
    const { phone } = await open('目線チャレンジ');
    expect(phone.isSilenced).toBe(false);
    await press('もどる');
    expect(phone.isSilenced).toBe(true);
  });

  test('the manual timer is heard to start and to end', async () => {
    const { phone } = await open('目線チャレンジ', {
      prepare: testPhone => testPhone.phone.setPitch(null),
    });
    await pass(4);
    await press(eyeLevel.manualStart);
    await pass(15);
    expect(phone.spoken.slice(-2)).toEqual([
      eyeLevel.manualRunning,
      eyeLevel.manualDone,
    ]);
  });
});

describe('in 設定', () => {
  test('a sample is heard when it is turned on, and not on a later visit', async () => {
    const { phone, stored } = await open('設定', { voiceOn: false });
    await toggle();
    expect(stored().settings.voiceOn).toBe(true);
    await press('もどる');
    await press('設定');
    expect([isSwitchOn(), phone.spoken]).toEqual([true, [voiceWords.sample]]);
  });

  test('a missing voice is explained, and found once it has been installed', async () => {
    const { phone } = await open('設定', {
      prepare: testPhone => testPhone.phone.setVoice(false),
    });
    expect(words()).toContain(settingsWords.addVoice);
    await act(async () => phone.setAppState('background'));
    phone.setVoice(true);
    await act(async () => phone.setAppState('active'));
    expect(words()).not.toContain(settingsWords.addVoice);
  });

  test('a switch that cannot be saved stays off, and says why', async () => {
    const { phone, storage } = await open('設定', { voiceOn: false });
    failWrites(storage);
    await toggle();
    expect(words()).toContain(common.notSaved);
    expect([isSwitchOn(), phone.spoken]).toEqual([false, []]);
  });
});
