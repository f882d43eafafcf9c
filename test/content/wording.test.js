import { filesIn, inProject, readText } from '../../scripts/lib/files';
import { charactersInUse, userStrings } from '../../scripts/lib/userText';
import { fonts, typeScale } from '../../src/constants/tokens';
import { safety } from '../../src/constants/wording/common';
import { steps } from '../../src/content/routines';
import * as fontkit from 'fontkit';
import fs from 'node:fs';

const MEDICAL =
  '治る 治す 改善 解消 矯正 予防 効く 効果 緩和 血行 マッサージ ストレートネック 肩こり 首こり';
const BLAMING = 'サボ 三日坊主 途切れ 失敗 未達成 残念 日ぶり さみし ノルマ';
const DISMISSAL = 'クビ';

const texts = [
  ...userStrings(),
  ...['android/app/src', 'ios/Mebukubi', 'ios/MebukubiWidget']
    .flatMap(folder => filesIn(folder, /\.(xml|kt|swift|plist)$/))
    .map(readText),
];

const fontNamed = name =>
  fontkit.create(fs.readFileSync(inProject(`assets/fonts/${name}.ttf`)));

test.each(`${MEDICAL} ${BLAMING} ${DISMISSAL}`.split(' '))(
  'nothing says %s',
  word => {
    expect(texts.filter(text => text.includes(word))).toEqual([]);
  },
);

test('diagnosis and treatment are named only to rule them out', () => {
  expect(texts.filter(text => /診断|治療/.test(text))).toEqual([safety.notice]);
});

test.each(Object.values(fonts))(
  '%s has every character in use (if not, npm run fonts)',
  name => {
    const font = fontNamed(name);
    expect(font.postscriptName).toBe(name);
    expect(
      charactersInUse().filter(
        character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
      ),
    ).toEqual([]);
  },
);

test('every cue fits one line of a 360-point screen', () => {
  const font = fontNamed(fonts.bold);
  const widthOf = text =>
    (font.layout(text).advanceWidth / font.unitsPerEm) * typeScale.cue[0];
  expect(steps.filter(({ cue }) => widthOf(cue) > 360 - 2 * 20)).toEqual([]);
});
