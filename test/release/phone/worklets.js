const vm = require('node:vm');
const { createRuntime, hostObject } = require('./hermes');

const UI_RUNTIME_KIND = 2;

// As in the library's C++, a value crosses over as a handle, from which either
// runtime builds its own copy.
const builders = new WeakMap();

const pack = (build, handle = { __serializableRef: true }) => {
  builders.set(handle, build);
  return handle;
};

const unpack = (handle, runtime) => handle && builders.get(handle)(runtime);

const oncePerRuntime = build => {
  const copies = new Map();
  return runtime =>
    copies.get(runtime) ?? copies.set(runtime, build(runtime)).get(runtime);
};

const packScalar = value => pack(() => value);

const packerOf = copy => (source, isRetained) => {
  const build = runtime => copy(source, runtime);
  return pack(isRetained === true ? oncePerRuntime(build) : build);
};

const copyArray = (items, runtime) =>
  runtime.Array.from(items, item => unpack(item, runtime));

const copyObject = (fields, runtime) =>
  runtime.Object.fromEntries(
    Object.entries(fields).map(([key, field]) => [key, unpack(field, runtime)]),
  );

const copyWorklet = (fields, runtime) =>
  runtime.__valueUnpacker(copyObject(fields, runtime));

const PACKERS = {
  String: packScalar,
  Number: packScalar,
  Boolean: packScalar,
  Undefined: packScalar,
  Null: () => packScalar(null),
  Array: packerOf(copyArray),
  Object: packerOf(copyObject),
  LEGACY: packerOf(copyObject),
  Worklet: packerOf(copyWorklet),
  Initializer: fields => packerOf(copyWorklet)(fields, true),
  RegExp: (...parts) => pack(runtime => new runtime.RegExp(...parts)),
  Set: items => pack(runtime => new runtime.Set(copyArray(items, runtime))),
  Map: (keys, values) =>
    pack(
      runtime =>
        new runtime.Map(
          keys.map((key, index) => copyArray([key, values[index]], runtime)),
        ),
    ),
};

const packersNamed = prefix =>
  Object.fromEntries(
    Object.entries(PACKERS).map(([kind, packer]) => [prefix + kind, packer]),
  );

/** The native half of react-native-worklets: the UI runtime, and `app`'s way to it. */
const createWorklets = (app, loop) => {
  const ui = createRuntime(loop);
  const synchronized = new WeakMap();

  const runNow = worklet => unpack(unpack(worklet, ui)(), app);
  const runSoon = worklets =>
    loop.post(() => {
      unpack(worklets, ui).forEach(worklet => worklet());
      ui.__callMicrotasks();
    });
  const readerIn = runtime => handle =>
    unpack(synchronized.get(builders.get(handle)), runtime);

  const proxyIn = caller =>
    hostObject({
      ...packersNamed('createSerializable'),
      createSerializableNonWorkletFunction: original => {
        const build = runtime =>
          runtime === caller
            ? original
            : pack(build, runtime.__remoteFunctionUnpacker(original.name));
        return pack(build);
      },
      createShareable: (hostId, initial, _, decorateHost, decorateGuest) => {
        const build = oncePerRuntime(runtime =>
          runtime === ui
            ? ui.__shareableHostUnpacker(
                unpack(initial, ui),
                unpack(decorateHost, ui),
              )
            : app.__shareableGuestUnpacker(
                hostId,
                pack(build),
                unpack(decorateGuest, app),
              ),
        );
        return pack(build);
      },
      createSynchronizable: value => {
        const build = runtime => runtime.__synchronizableUnpacker(pack(build));
        synchronized.set(build, value);
        return pack(build);
      },
      synchronizableGetDirty: readerIn(caller),
      synchronizableGetBlocking: readerIn(caller),
      synchronizableSetBlocking: (handle, value) =>
        synchronized.set(builders.get(handle), value),
      // Each unpacker comes as its code, its location and its source map.
      loadUnpackers: (...parts) =>
        parts
          .filter((_, index) => index % 3 === 0)
          .forEach(code => vm.runInContext(`(${code})()`, ui)),
      runOnUISync: runNow,
      runOnRuntimeSyncWithId: (_, worklet) => runNow(worklet),
      scheduleOnUI: runSoon,
      scheduleOnRuntimeWithId: (_, worklet) =>
        runSoon(PACKERS.Array([worklet])),
      scheduleOnRN: (handle, args) =>
        loop.post(() => unpack(handle, app)(...(unpack(args, app) ?? []))),
    });

  Object.assign(ui, packersNamed('_createSerializable'), {
    __workletsModuleProxy: proxyIn(ui),
    __nativeRequestAnimationFrame: loop.timers.requestAnimationFrame,
    __RUNTIME_KIND: UI_RUNTIME_KIND,
    __RUNTIME_NAME: 'UI',
    __DEV__: false,
    _WORKLET: true,
    performance: { now: loop.now },
  });
  const installTurboModule = () => (app.__workletsModuleProxy = proxyIn(app));
  return { ui, WorkletsModule: { installTurboModule } };
};

module.exports = { createWorklets };
