import { common, titles } from '../../src/constants/wording/common';
import { privacyPolicy } from '../../src/constants/wording/privacy';

const heading = `${common.appName} ${titles.privacy}`;

const sections = privacyPolicy.sections.map(
  ({ title, text }) => `<h2>${title}</h2>\n<p>${text}</p>`,
);

/** The policy in 設定, as a page that needs no other file. */
export const privacyPage = `<!DOCTYPE html>
<html lang="ja">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${heading}</title>
<style>
  body { max-width: 40em; margin: auto; padding: 20px; font: 16px/1.8 sans-serif }
  h1 { font-size: 1.4em }
  h2 { margin-top: 2em; font-size: 1.1em }
</style>
<h1>${heading}</h1>
<p>${privacyPolicy.summary}</p>
${sections.join('\n')}
</html>
`;
