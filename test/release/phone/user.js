const { flatten } = require('./fabric');

const LAYERS = /^RNSScreen$|ModalHostView$/;

// A preloaded screen comes last, and is inactive.
const isShownLayer = ({ name, props }) =>
  LAYERS.test(name) && props.activityState !== 0;

const textOf = view =>
  flatten(view)
    .map(({ props }) => props.text ?? '')
    .join('')
    .replaceAll('\u2060', '');

const nameOf = view => view.props.accessibilityLabel ?? textOf(view);

const isControl = ({ fiber }) => fiber.memoizedProps.onClick;

/** Someone who sees the topmost screen or dialog of `phone`, and touches it. */
const userOf = phone => {
  const top = () => phone.views().findLast(isShownLayer);

  const find = (name, isOfKind) => {
    const found = flatten(top()).find(
      view => isOfKind(view) && nameOf(view).startsWith(name),
    );
    if (!found) {
      throw new Error(`Nothing is called ${name} in: ${textOf(top())}`);
    }
    return found;
  };

  const tap = async view => {
    const touch = { identifier: 0, target: view.tag, pageX: 1, pageY: 1 };
    const event = { ...touch, changedTouches: [touch] };
    phone.emit(view, 'topTouchStart', { ...event, touches: [touch] });
    await phone.pass(0.1);
    phone.emit(view, 'topTouchEnd', { ...event, touches: [] });
    await phone.pass(1);
  };

  return {
    press: async (...names) => {
      for (const name of names) {
        await tap(find(name, isControl));
      }
    },
    sees: text => find(text, view => view.name === 'RCTText'),
  };
};

module.exports = { userOf };
