import { act, fireEvent, screen } from '@testing-library/react-native';
import { liveThrough } from '../../dev/samples';
import {
  press,
  pressAtOnce,
  renderApp,
  settle,
  words,
} from '../support/renderApp';
import { failWrites, momentOf } from '../support/testPhone';

const life = options => liveThrough(momentOf('2027-03-10T09:00'), options);

test('Home reads its figures with their names, and めぶまる answers a tap', async () => {
  const { phone } = await renderApp({ records: life({ days: 6, daysAgo: 0 }) });
  [
    'れんぞく 6日',
    'コイン 30枚',
    'レベル 2 つぎまで 90 XP 今日のケア できました',
  ].forEach(label => expect(screen.getByLabelText(label)).toBeOnTheScreen());
  const before = words();
  await press('めぶまると おはなし');
  expect(words()).toContain(phone.announced.at(-1));
  expect(before).not.toContain(phone.announced.at(-1));
});

test('a double tap buys once, and a tap on the item takes it off', async () => {
  const { stored } = await renderApp({ records: { progress: { coins: 100 } } });
  await press('きせかえ');
  await press(/^さくら/);
  await settle();
  const confirm = screen.getByRole('button', { name: 'こうかんする' });
  await act(async () =>
    [confirm, confirm].forEach(button => fireEvent.press(button)),
  );
  await pressAtOnce(/^さくら/);
  expect(stored()).toMatchObject({
    progress: { coins: 90 },
    ownedItems: [{ itemId: 'sakura', equipped: true }],
  });
  await press(/^さくら/);
  expect(stored().ownedItems).toMatchObject([{ equipped: false }]);
});

test('a purchase that cannot be saved says so, costs nothing and can be retried', async () => {
  const { storage } = await renderApp({
    records: { progress: { coins: 100 } },
  });
  await press('きせかえ');
  await press(/^さくら/);
  const mend = failWrites(storage);
  await press('こうかんする');
  expect(words()).toContain('保存できませんでした');
  expect(screen.getByLabelText('コイン 100枚')).toBeOnTheScreen();
  mend();
  await press('こうかんする');
  expect(screen.getByLabelText('コイン 90枚')).toBeOnTheScreen();
});

test('a badge that fails to render offers a retry, and a locked one cannot be shared', async () => {
  const capture = jest
    .fn()
    .mockRejectedValueOnce(new Error('No memory.'))
    .mockResolvedValue('card.png');
  const { phone } = await renderApp({ records: life({ days: 2 }), capture });
  await press('バッジ');
  await press(/^ふたばの あいさつ/);
  expect(words()).toContain('2 / 3');
  expect(words()).not.toContain('シェア');

  await press('もどる');
  await press('はじめの いっぽ ケア 1回 2027/3/8');
  await press('画像でシェア');
  expect(words()).toContain('画像を つくれませんでした');
  await press('画像でシェア');
  expect(words()).not.toContain('つくれませんでした');
  expect(phone.shared).toEqual(['card.png']);
});

test('きろく has a flower on each day of care and on no other', async () => {
  await renderApp({ records: life({ days: 4, daysAgo: 8, perDay: 2 }) });
  const flowers = () =>
    screen
      .getAllByRole('button', { name: /日 ケア/ })
      .map(day => day.props.accessibilityLabel);
  await press('きろく');
  expect(screen.getByLabelText('ケアの回数 8回')).toBeOnTheScreen();
  expect(flowers()).toEqual(['3月1日 ケア 2回', '3月2日 ケア 2回']);
  await press('前の月');
  expect(flowers()).toEqual(['2月27日 ケア 2回', '2月28日 ケア 2回']);
  expect(screen.getByRole('button', { name: '前の月' })).toBeDisabled();
  await press(/^2月27日/);
  expect(words()).toContain('2月27日09:00今日の1分+10 XP');
});

test('ids that the content no longer has break no screen', async () => {
  const [session] = life({ days: 1 }).sessions;
  const retire = ({ launch }) =>
    ['color', 'scarf', 'glasses'].forEach(slot =>
      launch().actions.purchase({ id: `old-${slot}`, slot, price: 0 }),
    );
  await renderApp({
    records: {
      sessions: [{ ...session, routineId: 'gone' }],
      earnedBadges: [{ badgeId: 'gone' }],
    },
    prepare: retire,
  });
  for (const [name, shown] of [
    ['きせかえ', 'さくら'],
    ['バッジ', '0 / '],
    ['きろく', 'そのほか 1回'],
  ]) {
    await press(name);
    expect(words()).toContain(shown);
    await press('もどる');
  }
});
