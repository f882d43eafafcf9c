import { userStrings } from '../../scripts/lib/userText';
import {
  JOINER,
  phrasesOf,
  widestPhraseOf,
  withPhrasesJoined,
} from '../../src/utils/phrases';

test.each([
  '頭を |右へ |そっとたおす',
  '目線|チャレンジ',
  'コインが|たりません',
  'はじめる前に|医師に|ご相談|ください。',
  '保存|できません|でした。',
  'モーション|センサーを|使えません',
])('a line may end at each bar of %s', marked => {
  expect(phrasesOf(marked.replaceAll('|', ''))).toEqual(marked.split('|'));
});

test.each(['頭~を 右~へ', '目~線チ~ャ~レ~ン~ジ', '1~5~秒', 'MIT License'])(
  'only Japanese phrases are joined, at each tilde of %s',
  marked => {
    expect(withPhrasesJoined(marked.replaceAll('~', ''))).toBe(
      marked.replaceAll('~', JOINER),
    );
  },
);

test('no line in the app can begin with punctuation or a small kana', () => {
  const laterPhrases = userStrings().flatMap(text => phrasesOf(text).slice(1));
  expect(
    laterPhrases.filter(phrase =>
      /^[、。」！？ーっゃゅょッャュョ]/.test(phrase),
    ),
  ).toEqual([]);
});

test('a number takes room in its phrase', () => {
  expect(widestPhraseOf('あと 100コイン')).toBeCloseTo(4.89);
});
