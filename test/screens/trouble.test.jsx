import { pass, press, renderApp, words } from '../support/renderApp';

const NOT_LOADED = '記録を読みこめませんでした';

test('records that would not open are all there after a retry', async () => {
  let unlock;
  const { phone } = await renderApp({
    records: { progress: { xp: 160 } },
    prepare: ({ storage }) => (unlock = storage.lock('records-b')),
  });
  expect(words()).toContain(NOT_LOADED);
  expect(phone.isSplashShown).toBe(false);
  await press('もういちど ためす');
  expect(words()).toContain('まだ 読みこめません');
  unlock();
  await press('もういちど ためす');
  expect(words()).toContain('レベル 3');
});

test('damaged records are given up only after a confirmation', async () => {
  const { storage } = await renderApp({
    records: null,
    files: { 'records-b': { document: 'damaged' } },
  });
  await press('はじめから やりなおす');
  expect(storage.files).toEqual({ 'records-b': { document: 'damaged' } });
  await press('削除する');
  await pass(0.01);
  expect(words()).toContain('わかりました');
});

test('a screen that throws gives way to a page that leads back Home', async () => {
  const { device } = await renderApp();
  device.pitch = null;
  await press('目線チャレンジ');
  expect(console.error).toHaveBeenCalledTimes(1);
  console.error.mockClear();
  expect(words()).toContain('画面を ひらけませんでした');
  await press('もういちど ためす');
  expect(words()).toContain('れんぞく');
});
