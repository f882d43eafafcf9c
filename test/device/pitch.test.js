import { cosDeg, sinDeg } from '../../src/utils/numbers';

const load = isAvailable => {
  jest.resetModules();
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  const calls = [];
  NativeModules.RNSensorsAccelerometer = {
    isAvailable,
    addListener: () => {},
    removeListeners: () => {},
    setUpdateInterval: ms => calls.push(`every ${ms} ms`),
    startUpdates: () => calls.push('start'),
    stopUpdates: () => calls.push('stop'),
  };
  const tiltTo = (degrees, roll = 0) => {
    const gravity = Platform.select({ android: 9.81, ios: -1 });
    DeviceEventEmitter.emit('RNSensorsAccelerometer', {
      x: gravity * sinDeg(degrees) * sinDeg(roll),
      y: gravity * sinDeg(degrees) * cosDeg(roll),
      z: gravity * cosDeg(degrees),
    });
  };
  return { ...require('../../src/device/pitch'), calls, tiltTo };
};

const available = () => Promise.resolve();
const settle = () => new Promise(setImmediate);

test("this platform's signs and units give 0° flat and 90° upright", async () => {
  const { pitch, calls, tiltTo } = load(available);
  const angles = [-30, 0, 70, 90, 110, 190];
  const onPitch = jest.fn();
  const unsubscribe = pitch.subscribe(onPitch, jest.fn());
  await settle();
  angles.forEach(angle => tiltTo(angle));
  unsubscribe();
  expect(onPitch.mock.calls.flat()).toEqual(
    angles.map(angle => expect.closeTo(angle)),
  );
  expect(calls).toEqual(['every 50 ms', 'start', 'stop']);
});

test.each([-120, -91, -90, -45, 20, 89, 90, 91])(
  'turned %i° toward its side, the phone reads the same pitch',
  async roll => {
    const { pitch, tiltTo } = load(available);
    const angles = [0, 30, 69, 70, 90, 100, 101, 150];
    const onPitch = jest.fn();
    pitch.subscribe(onPitch, jest.fn());
    await settle();
    angles.forEach(angle => tiltTo(angle, roll));
    expect(onPitch.mock.calls.flat()).toEqual(
      angles.map(angle => expect.closeTo(angle)),
    );
  },
);

test('leaving before the sensor answers never starts it', async () => {
  const { pitch, calls } = load(available);
  pitch.subscribe(jest.fn(), jest.fn())();
  await settle();
  expect(calls).not.toContain('start');
});

test('a missing sensor is reported on every visit', async () => {
  const { pitch } = load(() => Promise.reject(new Error('No sensor.')));
  const onError = jest.fn();
  for (const visits of [1, 2]) {
    pitch.subscribe(jest.fn(), onError);
    await settle();
    expect(onError).toHaveBeenCalledTimes(visits);
  }
});
