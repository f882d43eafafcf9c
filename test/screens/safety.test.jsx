import { WAVING } from '../../src/character/motion/stances';
import { safety } from '../../src/constants/wording/common';
import { isDrawn, scenesDrawn, steadyShapes } from '../support/pictures';
import { press, renderApp, words } from '../support/renderApp';
import { failWrites } from '../support/testPhone';

const WHOLE_NOTICE = [
  safety.noticeTitle,
  safety.notice,
  safety.warningTitle,
  safety.warning,
].join('');

test('at first launch めぶまる waves, and the whole notice comes before its button', async () => {
  const { phone } = await renderApp({ records: null });
  expect(phone.isSplashShown).toBe(false);
  expect(words()).toBe(
    `${safety.greeting}${safety.invitation}${WHOLE_NOTICE}わかりました`,
  );
  expect(isDrawn(steadyShapes(WAVING, { stage: 0 }))).toBe(true);
  expect(scenesDrawn()).toEqual([0]);
});

test('Home opens only once the acknowledgement is saved', async () => {
  const { storage, stored } = await renderApp({ records: null });
  const mend = failWrites(storage);
  await press('わかりました');
  expect(words()).toContain('保存できませんでした');

  mend();
  await press('わかりました');
  expect(words()).toContain('れんぞく 0日');
  expect(stored().settings.safetyAcknowledged).toBe(true);
});

test('設定 leads to the same notice', async () => {
  await renderApp();
  await press('設定');
  await press('安全のために');
  expect(words()).toBe(`安全のために${WHOLE_NOTICE}`);
});
