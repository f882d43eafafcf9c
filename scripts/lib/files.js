const fs = require('node:fs');
const path = require('node:path');

/** Paths in scripts and tests are relative to the project's root. */
const inProject = file => path.resolve(__dirname, '../..', file);

const readText = file => fs.readFileSync(inProject(file), 'utf8');

const writeFile = (file, contents) => {
  fs.mkdirSync(path.dirname(inProject(file)), { recursive: true });
  fs.writeFileSync(inProject(file), contents);
};

const jsonOf = value => `${JSON.stringify(value, null, 2)}\n`;

const writeJson = (file, value) => writeFile(file, jsonOf(value));

const filesIn = (folder, pattern) =>
  fs
    .readdirSync(inProject(folder), { recursive: true })
    .map(file => `${folder}/${file.replaceAll(path.sep, '/')}`)
    .filter(file => pattern.test(file))
    .sort();

module.exports = { filesIn, inProject, jsonOf, readText, writeFile, writeJson };
