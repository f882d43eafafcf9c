const { once } = require('node:events');
const http = require('node:http');
const sirv = require('sirv');
const { inProject } = require('../scripts/lib/files');
const { buildPage } = require('./build');

/** Serves `folder` to this machine only. Port 0 takes any free port. */
const serve = async (folder, port = 0) => {
  const server = http.createServer(sirv(inProject(folder), { dev: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { server, url: `http://localhost:${server.address().port}` };
};

if (require.main === module) {
  console.log('Building the preview…');
  buildPage()
    .then(folder => serve(folder, process.env.PORT ?? 4173))
    .then(({ url }) => console.log(`めぶくび is at ${url}`));
}

module.exports = { serve };
