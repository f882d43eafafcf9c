// Runs lint, Jest and the browser tests, and ends with one count of them all.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const { inProject, readText } = require('./lib/files');

const report = file => JSON.parse(readText(`.output/${file}`));

const STAGES = [
  { command: 'npm run lint' },
  {
    command: 'npx jest --silent --json --outputFile=.output/jest.json',
    file: 'jest.json',
    countsIn: results => [results.numPassedTests, results.numFailedTests],
  },
  {
    command: 'npx playwright test',
    file: 'browser.json',
    countsIn: ({ stats }) => [stats.expected, stats.unexpected],
  },
];

fs.rmSync(inProject('.output'), { recursive: true, force: true });
fs.mkdirSync(inProject('.output'));

const total = { passed: 0, failed: 0 };
for (const { command, file, countsIn } of STAGES) {
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  const hasReport = file && fs.existsSync(inProject(`.output/${file}`));
  const [passed, failed] = hasReport ? countsIn(report(file)) : [0, 0];
  total.passed += passed;
  total.failed += status === 0 ? 0 : Math.max(1, failed);
}

console.log(`${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed ? 1 : 0;
