const vm = require('node:vm');
const { name: appName } = require('../../../app.json');
const { createEventLoop } = require('./eventLoop');
const { WINDOW, installFabric } = require('./fabric');
const { createRuntime, hostObject } = require('./hermes');
const { createExpo, createNitro } = require('./storage');
const { turboModules } = require('./turboModules');
const { createWorklets } = require('./worklets');

const START = Date.parse('2027-04-05T10:00+09:00');
const WARNING_LEVEL = 2;
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Starts a release bundle as React Native's host does. */
const launch = async (code, watch, outbox) => {
  const { report } = watch;
  const loop = createEventLoop(START);
  const app = createRuntime(loop);
  const { ui, WorkletsModule } = createWorklets(app, loop);
  const fabric = installFabric({ app, ui, loop, watch });
  const modules = {
    ...turboModules({ loop, fabric, report, outbox }),
    WorkletsModule,
  };

  Object.assign(app, loop.timers, {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    nativePerformanceNow: loop.now,
    nativeLoggingHook: (text, level) => level >= WARNING_LEVEL && report(text),
    nativeModuleProxy: Object.fromEntries(
      Object.entries(modules).map(([name, known]) => [name, hostObject(known)]),
    ),
    NitroModulesProxy: createNitro(),
    expo: createExpo(),
  });

  vm.runInContext(code, app, { filename: 'bundle', displayErrors: false });
  app.RN$AppRegistry.runApplication(appName, {
    rootTag: 1,
    initialProps: {},
    fabric: true,
  });
  await loop.pass(0);
  fabric.emit(
    fabric.views().find(view => view.name === 'RNCSafeAreaProvider'),
    'topInsetsChange',
    { insets: INSETS, frame: { x: 0, y: 0, ...WINDOW } },
  );
  await loop.pass(1);
  return {
    views: fabric.views,
    emit: fabric.emit,
    pass: loop.pass,
    notify: (name, event) => app.__rctDeviceEventEmitter.emit(name, event),
  };
};

module.exports = { launch };
