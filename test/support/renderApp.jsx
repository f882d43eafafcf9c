import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import App from '../../App';
import { takesTaps } from '../../src/components/ui/tapGuard';
import { wordsIn } from './finders';
import { createTestPhone } from './testPhone';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const FRAME_MS = 100;

// Jest lays nothing out, and a picture waits until its view has a size.
Object.assign(View.prototype, { offsetWidth: 350, offsetHeight: 400 });

beforeEach(() => {
  jest.useFakeTimers();
  // The preset's frames take no time, which makes a thousand of them a second.
  global.requestAnimationFrame = draw =>
    setTimeout(() => draw(performance.now()), FRAME_MS);
  global.cancelAnimationFrame = clearTimeout;
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

export const pass = async seconds => {
  for (let left = seconds; left > 0; left--) {
    await act(async () => jest.advanceTimersByTime(Math.min(1, left) * 1000));
  }
};

/** Opens the real App on a test phone, past the safety notice unless told not to. */
export const renderApp = async ({ records = {}, prepare, ...options } = {}) => {
  const testPhone = createTestPhone({
    records: records && {
      ...records,
      settings: { safetyAcknowledged: true, ...records.settings },
    },
    ...options,
  });
  prepare?.(testPhone);
  const store = testPhone.launch();
  render(<App device={testPhone.device} store={store} />);
  await pass(0.01);
  return { ...testPhone, store };
};

export const pressAtOnce = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

/** Waits, as a user would, if the view has only just changed. */
export const settle = async () => {
  while (!takesTaps()) {
    await pass(0.15);
  }
};

export const press = async (name, role) => {
  await settle();
  await pressAtOnce(name, role);
};

/** Leaves the app, and returns to it when the clock reads `wall`. */
export const comeBackAt = async ({ phone, setClock }, wall) => {
  await act(async () => phone.setAppState('background'));
  setClock(wall);
  await act(async () => phone.setAppState('active'));
};

/** All the words in view. */
export const words = () => wordsIn(screen.UNSAFE_root);
