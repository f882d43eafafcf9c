// Writes the notices that Settings shows, from what the release bundles hold.
const { writeJson } = require('./lib/files');
const { licencesFor } = require('./lib/licences');
const { buildReleaseBundle } = require('./lib/releaseBundle');

const sources = ['android', 'ios'].flatMap(
  platform => buildReleaseBundle(platform).sources,
);

writeJson('src/content/data/licences.json', licencesFor(sources));
