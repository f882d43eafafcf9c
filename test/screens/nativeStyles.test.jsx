import { act, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { colorScheme } from 'nativewind';
import {
  getWarnings,
  registerCSS,
  setupAllComponents,
} from 'react-native-css-interop/test';
import { palettes } from '../../src/constants/tokens';
import { asShown } from '../support/lineMarks';
import { press, renderApp } from '../support/renderApp';

// The browser accepts classes that a phone ignores, so these use the phone's compiler.
const css = execFileSync(
  process.execPath,
  [
    require.resolve('tailwindcss/lib/cli'),
    '--input=global.css',
    '--no-autoprefixer',
  ],
  {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

test('the tokens reach native views, in light and in dark', async () => {
  await renderApp();
  const button = () => screen.getByRole('button', { name: '今日の1分' });
  expect(button()).toHaveStyle({
    backgroundColor: palettes.light.leaf.toLowerCase(),
    borderRadius: 16,
    minHeight: 56,
  });
  expect(screen.getByText(asShown('今日の1分'))).toHaveStyle({
    fontFamily: 'RoundedMplus1c-Bold',
    fontSize: 15,
    lineHeight: 23,
  });
  await act(async () => colorScheme.set('dark'));
  expect(button()).toHaveStyle({
    backgroundColor: palettes.dark.leaf.toLowerCase(),
  });
});

test('no screen uses a class that NativeWind cannot apply', async () => {
  await renderApp();
  for (const name of [
    /^レベル/,
    'ケアをえらぶ',
    '目線チャレンジ',
    'きせかえ',
    'バッジ',
    'ずかん',
    'きろく',
    '設定',
  ]) {
    await press(name);
    await press('もどる');
  }
  await press('今日の1分');
  await press('やめる');
  expect([...getWarnings()]).toEqual([]);
});
