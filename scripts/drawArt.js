require('./lib/loadSource');
const { artFiles } = require('./art/artFiles');
const { writeFile } = require('./lib/files');

artFiles().forEach(async ([file, contents]) => writeFile(file, await contents));
