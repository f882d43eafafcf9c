import { Linking } from 'react-native';
import { clock } from './clock';

// Android can report one tap twice, a second or two apart.
const ECHO_MS = 3000;

const reported = new Set();
let latest = null;
let waiting = null;
let listener = null;

const deliver = () => {
  const url = waiting;
  if (url && listener) {
    waiting = null;
    listener(url);
  }
};

/** Hands `url` to the app once, as soon as it listens. */
export const openLink = url => {
  const atMs = clock.monotonicMs();
  if (url !== latest?.url || atMs - latest.atMs >= ECHO_MS) {
    latest = { url, atMs };
    waiting = url;
    deliver();
  }
};

// MainActivity marks each tap with a fragment of its own.
const openReported = ({ url }) => {
  reported.add(url);
  openLink(url.split('#')[0]);
};

export const links = {
  /** Delivers the link that opened the app, if any, and then each new one. */
  subscribe: next => {
    listener = next;
    deliver();
    // Both platforms go on answering with a link that was already followed.
    Linking.getInitialURL().then(
      url => url && !reported.has(url) && openReported({ url }),
    );
    const subscription = Linking.addEventListener('url', openReported);
    return () => {
      subscription.remove();
      // A closing Android activity can outlast the start of the next one.
      if (listener === next) {
        listener = null;
      }
    };
  },
};
