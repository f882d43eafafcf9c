import { coverStill } from '../../src/character/areaCovers';
import { routineStill } from '../../src/character/thumbnails';
import { areas } from '../../src/constants/wording/care';
import {
  categories,
  routineById,
  routinesIn,
} from '../../src/content/routines';
import { button, labels, wordsIn } from '../support/finders';
import { isDrawn, looksDrawn } from '../support/pictures';
import { press, renderApp, words } from '../support/renderApp';
import { doSession } from '../support/testPhone';
import { dressed } from '../support/users';

const areaLabel = ({ title, summary }) => `${title} ${summary}`;

const factsOf = ({ title, durationSec, places }) => [
  title,
  `${durationSec}秒`,
  places.map(place => areas.places[place]).join('・'),
];

const routineLabel = routine => factsOf(routine).join(' ');

const firstMoveOf = routine =>
  routineStill(routine, dressed.look.outfit).shapes;

const openAreas = async () => {
  await renderApp({ records: dressed.records });
  await press('ケアをえらぶ');
};

test("each area shows the user's めぶまる in a move of its own", async () => {
  await openAreas();
  for (const area of categories) {
    const card = button(areaLabel(area));
    const { shapes } = coverStill(area.id, dressed.look.outfit);
    expect(wordsIn(card)).toBe(area.title + area.summary);
    expect(isDrawn(shapes, card)).toBe(true);
    expect(looksDrawn(card).items).toEqual([dressed.look.outfit.color]);
  }
});

test('each area lists its routines, with their length, places and first move', async () => {
  await openAreas();
  for (const area of categories) {
    const routines = routinesIn(area.id);
    await press(areaLabel(area));
    expect(words()).toBe([area.title, ...routines.flatMap(factsOf)].join(''));
    expect(labels(/秒/)).toEqual(routines.map(routineLabel));
    for (const routine of routines) {
      const card = button(routineLabel(routine));
      expect(isDrawn(firstMoveOf(routine), card)).toBe(true);
    }
    await press('もどる');
  }
});

test('a tap on a routine plays that routine', async () => {
  const area = categories.at(-1);
  const routine = routinesIn(area.id).at(-1);
  await openAreas();
  await press(areaLabel(area));
  await press(routineLabel(routine));
  expect(words()).toContain(`${routine.title}3一時停止`);
  expect(words()).toContain(routine.steps[0].cue);
});

test('a place lists its routines from every area', async () => {
  await openAreas();
  await press('電車');
  expect(labels(/秒/).map(label => label.replace(/ \d+秒.*/, ''))).toEqual([
    '電車で こっそり首ケア',
    '電車で 肩をすとん',
    '電車で すっと背のび',
    'つり革をもって すっと',
    '電車で ひと息',
    '電車の スマホ時間に',
  ]);
});

test('the three routines last chosen come first, and start with one tap', async () => {
  const done = 'rest-desk neck-desk habit-sofa neck-train neck-desk thorough';
  await renderApp({
    prepare: ({ launch }) =>
      done.split(' ').forEach(id => doSession(launch(), id)),
  });
  await press('ケアをえらぶ');
  expect(labels(/秒/)).toEqual([
    'デスクで 首のひと休み 60秒',
    '電車で こっそり首ケア 30秒',
    'ソファで スマホ休けい 60秒',
  ]);
  await press(/^ソファで/);
  expect(words()).toContain(routineById('habit-sofa').steps[0].cue);
});
