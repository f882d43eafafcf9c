import { privacyPolicy } from '../../src/constants/wording/privacy';
import { press, renderApp, words } from '../support/renderApp';

test('設定 leads to the whole privacy policy', async () => {
  await renderApp();
  await press('設定');
  await press('プライバシーポリシー');
  expect(words()).toBe(
    [
      'プライバシーポリシー',
      privacyPolicy.summary,
      ...privacyPolicy.sections.flatMap(({ title, text }) => [title, text]),
    ].join(''),
  );
});
