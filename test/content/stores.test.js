import { listings } from '../../dev/stores/listing';
import { privacyPage } from '../../dev/stores/privacyPage';
import { safety } from '../../src/constants/wording/common';
import { privacyPolicy } from '../../src/constants/wording/privacy';

test.each([
  ['appStore', 'name', 30],
  ['appStore', 'subtitle', 30],
  ['appStore', 'promotionalText', 170],
  ['appStore', 'description', 4000],
  ['googlePlay', 'name', 30],
  ['googlePlay', 'shortDescription', 80],
  ['googlePlay', 'description', 4000],
])('%s: the %s is within %i characters', (store, field, limit) => {
  expect(listings[store][field].length).toBeLessThanOrEqual(limit);
});

test('the keywords are within 100 bytes, and each is over two characters', () => {
  const { keywords } = listings.appStore;
  expect(Buffer.byteLength(keywords)).toBeLessThanOrEqual(100);
  expect(keywords.split(',').filter(word => word.length <= 2)).toEqual([]);
});

test.each(Object.keys(listings))('%s carries the safety notice', store => {
  expect(listings[store].description).toContain(safety.notice);
  expect(listings[store].description).toContain(safety.warning);
});

test('the page to publish says what the app says, and no more', () => {
  const paragraphs = [...privacyPage.matchAll(/<(?:h2|p)>([^<&]*)<\//g)];
  expect(paragraphs.map(([, text]) => text)).toEqual([
    privacyPolicy.summary,
    ...privacyPolicy.sections.flatMap(({ title, text }) => [title, text]),
  ]);
});
