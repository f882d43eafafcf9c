// Tours the bundle on standard input, and prints what happened as JSON. It is a
// process of its own because Jest hides rejections that nobody handles.
const fs = require('node:fs');
const { launch } = require('./launch');
const { TOUR } = require('./tour');
const { userOf } = require('./user');
const { createWatch } = require('./watch');

const code = fs.readFileSync(0, 'utf8');
const watch = createWatch(code);
const outbox = { alarms: [], spoken: [], shared: [] };
const reportError = error => watch.report(error?.stack ?? String(error));

const takeTour = async () => {
  const phone = await launch(code, watch, outbox);
  const user = userOf(phone);
  for (const leg of TOUR) {
    if (watch.faults.size === 0) {
      await leg(user, phone);
    }
  }
};

process.on('uncaughtException', reportError);
takeTour()
  .catch(reportError)
  .then(() =>
    console.log(
      JSON.stringify({
        faults: [...watch.faults],
        shapesByScreen: watch.shapesByScreen(),
        ...outbox,
      }),
    ),
  );
