const { hostObject } = require('./hermes');

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// A view with no codegen spec learns its props from the native side.
const LEGACY_VIEWS = {
  BVLinearGradient: {
    NativeProps: {
      colors: 'Array',
      locations: 'Array',
      startPoint: 'Array',
      endPoint: 'Array',
    },
  },
};

const flatten = node => [node, ...node.children.flatMap(flatten)];

// Nothing is laid out: a view is as large as it asks to be, or a fixed size.
const sizeOf = ({ props: { width, height } }) => ({
  width: typeof width === 'number' ? width : WINDOW.width,
  height: typeof height === 'number' ? height : 300,
});

/** Gives `app` a tree of native views, and lets Reanimated write to it from `ui`. */
const installFabric = ({ app, ui, loop, watch }) => {
  let mounted = new Map();
  let dispatch;

  const emit = (node, type, event) =>
    dispatch(node.fiber, type, { target: node.tag, ...event });

  const withProps = (node, props) => {
    watch.onProps(node, props ?? {});
    return { ...node, props: { ...node.props, ...props } };
  };

  // What JavaScript holds of a node is opaque, and can be sent to a worklet.
  const nodes = new WeakMap();
  const handleOf = node => {
    const handle = app.Object.fromEntries([['tag', node.tag]]);
    nodes.set(handle, node);
    return handle;
  };
  const cloner = keepsChildren => (handle, props) => {
    const node = nodes.get(handle);
    const children = keepsChildren ? [...node.children] : [];
    return handleOf(withProps({ ...node, children }, props));
  };

  const mount = node => {
    watch.onMount(node);
    if (node.props.onLayout) {
      const layout = { x: 0, y: 0, ...sizeOf(node) };
      loop.post(() => emit(node, 'topLayout', { layout }));
    }
  };

  app.__nativeComponentRegistry__hasComponent = () => true;
  app.RN$LegacyInterop_UIManager_getConstants = () => LEGACY_VIEWS;
  app.RN$LegacyInterop_UIManager_getConstantsForViewManager = name =>
    LEGACY_VIEWS[name];
  app.nativeFabricUIManager = hostObject({
    createNode: (tag, name, _, props, fiber) =>
      handleOf(withProps({ tag, name, fiber, children: [] }, props)),
    cloneNodeWithNewProps: cloner(true),
    cloneNodeWithNewChildren: cloner(false),
    cloneNodeWithNewChildrenAndProps: cloner(false),
    appendChild: (parent, child) =>
      nodes.get(parent).children.push(nodes.get(child)),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(nodes.get(child)),
    completeRoot: (_, set) => {
      const all = set.flatMap(flatten);
      all.filter(node => !mounted.has(node.tag)).forEach(mount);
      mounted = new Map(all.map(node => [node.tag, node]));
    },
    registerEventHandler: handler => (dispatch = handler),
  });

  app.__reanimatedModuleProxy = hostObject();
  Object.assign(ui, {
    _getAnimationTimestamp: loop.now,
    _maybeFlushUIUpdatesQueue: () => {},
    _updateProps: operations =>
      operations.forEach(({ shadowNodeWrapper: { tag }, updates }) => {
        if (mounted.has(tag)) {
          watch.onAnimatedProps(mounted.get(tag), updates);
        }
      }),
  });

  return {
    emit,
    views: () => [...mounted.values()],
    dom: {
      getBoundingClientRect: handle => {
        const { width, height } = sizeOf(nodes.get(handle));
        return mounted.has(handle.tag) ? [0, 0, width, height] : [0, 0, 0, 0];
      },
      setNativeProps: (handle, props) => withProps(nodes.get(handle), props),
    },
  };
};

module.exports = { WINDOW, flatten, installFabric };
