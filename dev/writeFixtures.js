// `npm run fixtures` lives a life in today's format, and writes what it stored
// and its ひきつぎ file. It replaces no fixture, since that format may be released.
require('../scripts/lib/loadSource');
const fs = require('node:fs');
const {
  inProject,
  readText,
  writeFile,
  writeJson,
} = require('../scripts/lib/files');
const { itemById } = require('../src/content/items');
const { dailyRoutineOn, routineById } = require('../src/content/routines');
const { routineSession } = require('../src/rules/completion');
const { EYE_LEVEL_SESSION } = require('../src/rules/eyeLevel');
const { createAppStore } = require('../src/store/createAppStore');
const { FORMAT_VERSION } = require('../src/store/storage/migrations');
const { addDays, epochMsAt } = require('../src/utils/calendar');
const { TOKYO } = require('./moments');
const { createMemoryStorage } = require('./phone/memoryStorage');
const { createStandInDevice } = require('./phone/standInDevice');

const FOLDER = 'test/store/fixtures';
const STORED = `${FOLDER}/format-${FORMAT_VERSION}.json`;

// It goes on from format 1's last day, and the break leaves a kept run.
const DATES = [1, 2, 3, 4, 5, 26, 27, 28, 29].map(days =>
  addDays('2027-02-01', days),
);

const storage = createMemoryStorage(
  JSON.parse(readText(`${FOLDER}/format-1.json`)),
);
let epochMs = epochMsAt(DATES[0], '08:00', TOKYO);
let sessions = 0;
const at = ms => ({ epochMs: ms, utcOffsetMin: TOKYO });
const clock = { at, now: () => at(epochMs), monotonicMs: () => epochMs };
const { device, phone } = createStandInDevice({ storage, clock });
const { actions } = createAppStore(device);

const care = planned => {
  const id = `00000000-0000-4000-8000-${String(++sessions).padStart(12, '0')}`;
  const begun = { ...actions.beginSession(planned), id };
  epochMs += planned.durationSec * 1000;
  actions.finishSession(begun);
};

const live = () => {
  for (const date of DATES) {
    epochMs = epochMsAt(date, '08:00', TOKYO);
    care(routineSession(dailyRoutineOn(date)));
  }
  care(routineSession(routineById('shoulders-bedtime')));
  care(EYE_LEVEL_SESSION);
  actions.purchase(itemById('round'));
  actions.toggleWorn(itemById('sakura'));
  actions.toggleRested('turn');
  actions.toggleRested('bow');
  actions.switchVoice(true);
};

// The life is imported over itself, so that its history is on the second shelf.
const write = async () => {
  const onProgress = () => {};
  await actions.exportRecords(onProgress);
  const [file] = phone.sharedFiles;
  phone.setPickedFile(file);
  const { contents } = await actions.pickRecords(onProgress);
  await actions.importRecords(contents, onProgress);
  writeFile(`${FOLDER}/transfer-${FORMAT_VERSION}.json`, file.text);
  writeJson(STORED, storage.files);
};

if (fs.existsSync(inProject(STORED))) {
  console.error(
    `${STORED} exists. Delete it first, if that format is unreleased.`,
  );
  process.exit(1);
}
live();
write();
