import { userStrings } from '../../scripts/lib/userText';
import { phrasesOf } from '../../src/utils/phrases';

test.each([
  '頭を |右へ |そっとたおす',
  '目線|チャレンジ',
  'コインが|たりません',
  'はじめる前に|医師に|ご相談ください。',
])('a line may end at each bar of %s', marked => {
  expect(phrasesOf(marked.replaceAll('|', ''))).toEqual(marked.split('|'));
});

test('no line in the app can begin with punctuation or a small kana', () => {
  const laterPhrases = userStrings().flatMap(text => phrasesOf(text).slice(1));
  expect(
    laterPhrases.filter(phrase =>
      /^[、。」！？ーっゃゅょッャュョ]/.test(phrase),
    ),
  ).toEqual([]);
});
