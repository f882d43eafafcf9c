import { filesIn, inProject, readText } from '../../scripts/lib/files';
import { charactersInUse, userStrings } from '../../scripts/lib/userText';
import { fonts, largestScaleOf, typeScale } from '../../src/constants/tokens';
import { eyeLevel } from '../../src/constants/wording/care';
import { safety } from '../../src/constants/wording/common';
import { steps } from '../../src/content/routines';
import { phrasesOf } from '../../src/utils/phrases';
import * as fontkit from 'fontkit';
import fs from 'node:fs';

const MEDICAL =
  '治る 治す 改善 解消 矯正 予防 効く 効果 緩和 血行 マッサージ ストレートネック 肩こり 首こり';
const BLAMING = 'サボ 三日坊主 途切れ 失敗 未達成 残念 日ぶり さみし ノルマ';
const DISMISSAL = 'クビ';

// In the names of the 72 seasons, and not in the whole face. The phone's own font sets them.
const RARE_KANJI = [...'睍睆脉靆蚓笋螳螂溽鶺鴒蟋蟀霎盞鱖麋雊'].sort();

const texts = [
  ...userStrings(),
  ...userStrings('dev/stores'),
  ...['android/app/src', 'ios/Mebukubi', 'ios/MebukubiWidget']
    .flatMap(folder => filesIn(folder, /\.(xml|kt|swift|plist)$/))
    .map(readText),
];

const cues = [...steps.map(step => step.cue), ...Object.values(eyeLevel.hints)];

const fontNamed = name =>
  fontkit.create(fs.readFileSync(inProject(`assets/fonts/${name}.ttf`)));

test.each(`${MEDICAL} ${BLAMING} ${DISMISSAL}`.split(' '))(
  'nothing says %s',
  word => {
    expect(texts.filter(text => text.includes(word))).toEqual([]);
  },
);

test.each([
  ['ひと休み', 'ひとやすみ|一休み'],
  ['お休み', 'おやすみ'],
  ['休め', 'やすめ'],
  ['見上げ', '見あげ'],
  ['すこし', '少し'],
  ['いっしょ', '一緒'],
  ['もういちど', 'もう一度'],
  ['気持ち', 'きもち'],
  ['小さ', 'ちいさ'],
  ['落ち葉', 'おち葉'],
  ['香り', 'かおり'],
])('%s is spelled one way', (_, others) => {
  expect(texts.filter(text => new RegExp(others).test(text))).toEqual([]);
});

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
    ).toEqual(RARE_KANJI);
  },
);

describe('in the bold face', () => {
  const font = fontNamed(fonts.bold);
  const widthOf = (text, size, scale = largestScaleOf(size)) =>
    (font.layout(text.trim()).advanceWidth / font.unitsPerEm) *
    typeScale[size][0] *
    scale;
  const MARGINS = 2 * 20;
  const NARROWEST = 320 - MARGINS;

  const linesOf = (text, size) =>
    phrasesOf(text).reduce(
      (lines, phrase) =>
        widthOf(lines.at(-1) + phrase, size) > NARROWEST
          ? [...lines, phrase]
          : [...lines.slice(0, -1), lines.at(-1) + phrase],
      [''],
    );

  test('every cue fits one line of a 360-point screen', () => {
    expect(cues.filter(cue => widthOf(cue, 'cue', 1) > 360 - MARGINS)).toEqual(
      [],
    );
  });

  test.each([
    ['cue', cues],
    ['caption', [...steps.map(step => step.advice), eyeLevel.advice]],
  ])(
    "a session's every %s fits two whole lines of 320 points at 200 %%",
    (size, lines) => {
      expect(
        lines
          .map(text => linesOf(text, size))
          .filter(
            set =>
              set.length > 2 ||
              set.some(line => widthOf(line, size) > NARROWEST),
          ),
      ).toEqual([]);
    },
  );

  test('every phrase fits a card on a 320-point screen at 200 %', () => {
    expect(
      ['src/constants', 'src/content']
        .flatMap(folder => userStrings(folder))
        .filter(text => /[ぁ-龥]/.test(text))
        .flatMap(phrasesOf)
        .filter(phrase => widthOf(phrase, 'body') > NARROWEST - MARGINS),
    ).toEqual([]);
  });
});
