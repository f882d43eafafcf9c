const BACK = 'もどる';

const begin = user =>
  user.press('わかりました', '設定', '声のガイド', 'リマインダー', BACK);

const doTheMinute = async (user, phone) => {
  await user.press('今日の1分');
  await phone.pass(70);
  await user.press('おわる');
};

const stopARoutine = async (user, phone) => {
  await user.press('ケアをえらぶ', '肩', '会議のあいまに');
  await phone.pass(10);
  await user.press('一時停止', 'やめる', 'ホームへもどる');
};

const holdAtEyeLevel = async (user, phone) => {
  await user.press('目線チャレンジ');
  for (let sample = 0; sample < 100; sample++) {
    // Upright on its side, which both platforms' signs agree on.
    phone.notify('RNSensorsAccelerometer', { x: 1, y: 0, z: 0 });
    await phone.pass(0.2);
  }
  await user.press('おわる');
};

const browseInTheDark = async (user, phone) => {
  phone.notify('appearanceChanged', { colorScheme: 'dark' });
  await user.press('きせかえ', 'マフラー', BACK);
  await user.press('バッジ', 'はじめの いっぽ', '画像でシェア', BACK, BACK);
  await user.press('ずかん', '夏 5〜8月', BACK, 'お花', '七十二候', BACK);
  await user.press('レベル', BACK, 'きろく', BACK);
};

const moveTheRecords = async user => {
  await user.press('設定', '安全のために', BACK, 'ライセンス', BACK);
  await user.press('プライバシーポリシー', BACK);
  await user.press('ひきつぎ', '記録を書きだす', BACK);
  await user.press('すべてのデータを削除', '削除する', 'わかりました');
  await user.press('設定', 'ひきつぎ', '記録を読みこむ', 'この記録にする');
  user.sees('記録を ひきつぎました');
};

const tapTheWidget = async (user, phone) => {
  phone.notify('url', { url: 'mebukubi://minute' });
  await phone.pass(5);
  await user.press('一時停止');
};

/** The legs of a tour from first launch through every screen. */
const TOUR = [
  begin,
  doTheMinute,
  stopARoutine,
  holdAtEyeLevel,
  browseInTheDark,
  moveTheRecords,
  tapTheWidget,
];

module.exports = { TOUR };
