import { driverOf } from '../driver';
import { momentOf } from '../moments';
import { liveThrough } from '../samples';

const NOW = momentOf('2027-04-26T09:00');

const sampleRecords = () => {
  const records = liveThrough(NOW, { days: 299, isShopper: true });
  const ownedItems = records.ownedItems.map(item => ({
    ...item,
    equipped: item.itemId === 'coral',
  }));
  return { ...records, ownedItems };
};

/** Spends a spring day in the preview, and gives a PNG of each screen by name. */
export const shootScreens = async page => {
  const app = driverOf(page);
  const screens = {};
  const shoot = async (name, afterSeconds = 3) => {
    await app.pass(afterSeconds);
    screens[name] = await page.screenshot();
  };
  const visit = async (name, label, tab) => {
    await app.press(label);
    if (tab) {
      await app.press(tab, 'radio');
    }
    await shoot(name);
    await app.press('もどる');
  };

  await app.stopClockAt(NOW);
  await app.restart();
  await app.open(sampleRecords());
  await app.press('今日の1分');
  await shoot('player', 10);
  await shoot('result', 58);
  await app.press('おわる');
  await shoot('home');
  await visit('areas', 'ケアをえらぶ');
  await visit('album', 'ずかん');
  await visit('records', 'きろく');
  await visit('wardrobe', 'きせかえ', 'マフラー');
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.phone('setClock', '2027-04-26T21:00');
  await app.restart();
  await shoot('night');
  return screens;
};
