const holdsNaN = value =>
  typeof value === 'object'
    ? Object.values(value ?? {}).some(holdsNaN)
    : /NaN|Infinity/.test(value);

// Native code reads each entry of a list, such as a gradient's colours, unchecked.
const hasGap = value =>
  Array.isArray(value) &&
  value.some(entry => entry === undefined || entry === null);

/** The props of a view's React element, and of each one around it. */
const propsAround = fiber =>
  fiber ? [fiber.memoizedProps ?? {}, ...propsAround(fiber.return)] : [];

// NativeWind drops an unknown class, and leaves no declarations in one that phones lack.
const compiledClassesIn = code =>
  new Set(
    [...code.matchAll(/(?:"([^"]+)"|[,{](\w+)):\{n:\[\{s:[^d]*d:\[\[/g)].map(
      ([, quoted, bare]) => quoted ?? bare,
    ),
  );

/** Collects the faults of a run of the bundle `code`, and the paths that worklets draw on each screen. */
const createWatch = code => {
  const compiled = compiledClassesIn(code);
  const faults = new Set();
  const screens = new Set();
  const pathsByView = new Map();
  const report = text => faults.add(text);

  const onMount = view => {
    const around = propsAround(view.fiber);
    const screen = around.find(props => props.route)?.route.name;
    screens.add(screen);
    pathsByView.set(view.tag, { screen, paths: new Set() });
    around
      .flatMap(props => props.className?.match(/\S+/g) ?? [])
      .filter(name => !compiled.has(name))
      .forEach(name => report(`The class ${name} did not compile`));
    if (around[0].className) {
      report(`${view.name} ignores its class ${around[0].className}`);
    }
  };

  const onProps = (view, props) => {
    for (const [name, value] of Object.entries(props)) {
      if (holdsNaN(value)) {
        report(`${view.name} has NaN in ${name}`);
      }
      if (hasGap(value)) {
        report(`${view.name} has a gap in ${name}`);
      }
    }
  };

  const onAnimatedProps = (view, props) => {
    onProps(view, props);
    if (props.d) {
      pathsByView.get(view.tag).paths.add(props.d);
    }
  };

  const mostShapesOn = name =>
    Math.max(
      ...[...pathsByView.values()]
        .filter(({ screen }) => screen === name)
        .map(({ paths }) => paths.size),
    );

  return {
    faults,
    report,
    onMount,
    onProps,
    onAnimatedProps,
    /** Each screen that was opened, with the most shapes that any one path took there. */
    shapesByScreen: () =>
      Object.fromEntries(
        [...screens].filter(Boolean).map(name => [name, mostShapesOn(name)]),
      ),
  };
};

module.exports = { createWatch };
