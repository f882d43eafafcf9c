const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const Metro = require('metro');
const { inProject, writeFile } = require('../scripts/lib/files');

/** Writes the page, with `entry` as its script, into `folder`. */
const buildPage = async (entry = 'dev/index.jsx', folder = 'dev/dist') => {
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
  });
  const { code } = await Metro.runBuild(config, {
    entry,
    platform: 'web',
    dev: false,
    minify: false,
  });
  writeFile(`${folder}/app.js`, code);
  fs.cpSync(inProject('dev/page'), inProject(folder), { recursive: true });
  fs.cpSync(inProject('assets/fonts'), inProject(`${folder}/fonts`), {
    recursive: true,
  });
  execFileSync(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli'),
      '--config=dev/tailwind.config.js',
      '--input=global.css',
      `--output=${folder}/app.css`,
    ],
    {
      cwd: inProject('.'),
      env: { ...process.env, NATIVEWIND_OS: 'web' },
      stdio: 'pipe',
    },
  );
  return folder;
};

if (require.main === module) {
  buildPage();
}

module.exports = { buildPage };
