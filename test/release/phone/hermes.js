const vm = require('node:vm');

// What some Node has and Hermes 250829098.0.17 lacks, by its PredefinedStrings.def.
const MISSING = `
  Atomics SharedArrayBuffer WebAssembly FinalizationRegistry Iterator console
  DisposableStack Float16Array Math.f16round JSON.rawJSON Uint8Array.fromBase64
  Array.fromAsync Array.prototype.toSorted Object.groupBy Map.groupBy
  ArrayBuffer.prototype.resize ArrayBuffer.prototype.transfer
  Intl.DisplayNames Intl.ListFormat Intl.Locale Intl.PluralRules
  Intl.RelativeTimeFormat Intl.Segmenter Intl.supportedValuesOf`;

/** The global object of a new JavaScript runtime, whose time is the `loop`'s. */
const createRuntime = loop => {
  const runtime = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  vm.runInContext(MISSING.replace(/\S+/g, 'delete $&;'), runtime);
  runtime.Date.now = loop.epochMs;
  return Object.assign(runtime, {
    global: runtime,
    TextEncoder,
    Date: new Proxy(runtime.Date, {
      construct: (Real, args) =>
        new Real(...(args.length > 0 ? args : [loop.epochMs()])),
    }),
    HermesInternal: {
      hasPromise: () => true,
      enablePromiseRejectionTracker: () => {},
    },
  });
};

/** A native object, whose methods beyond `known` do nothing. */
const hostObject = (known = {}) =>
  new Proxy(known, {
    get: (_, name) => (name in known ? known[name] : () => {}),
  });

module.exports = { createRuntime, hostObject };
