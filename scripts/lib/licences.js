const fs = require('node:fs');
const { readText } = require('./files');
const { packagesIn } = require('./releaseBundle');

const COPYRIGHT = /^\W*(Copyright (?!notice|holder|and|owner|license).*)$/im;

const licenceTextIn = folder => {
  const file = fs.readdirSync(folder).find(name => /^licen[sc]e/i.test(name));
  return file ? readText(`${folder}/${file}`) : '';
};

const workIn = folder => {
  const { name, license } = JSON.parse(readText(`${folder}/package.json`));
  const [licence] = license.replace(/[()]/g, '').split(' OR ');
  return { name, licence, text: licenceTextIn(folder) };
};

const paragraphsOf = text =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph.replace(/-{4,}/g, '').replace(/\s+/g, ' ').trim(),
    )
    .filter(Boolean);

/** The font and each package in `sources`, grouped under their licences' terms. */
const licencesFor = sources => {
  const works = [
    {
      name: 'M PLUS Rounded 1c',
      licence: 'OFL-1.1',
      text: readText('assets/fonts/OFL.txt'),
    },
    ...packagesIn(sources).map(workIn),
  ];
  return [...new Set(works.map(work => work.licence))].map(licence => {
    const group = works.filter(work => work.licence === licence);
    const notices = group.map(({ name, text }) =>
      [name, text.match(COPYRIGHT)?.[1].trim()].filter(Boolean).join('\n'),
    );
    const { text } = group.find(work => work.text);
    return {
      licence,
      notices: [...new Set(notices)],
      terms: paragraphsOf(text.replace(COPYRIGHT, '')).join('\n\n'),
    };
  });
};

module.exports = { licencesFor };
