import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { createAppStore } from '../src/store/createAppStore';

/** A phone has its fonts before the app starts. */
export const fontsLoaded = Promise.all(
  [...document.fonts].map(font => font.load()),
);

let running = null;

/** Starts the app, in place of one that is running. */
export const launch = device => {
  running?.unmount();
  const store = createAppStore(device);
  AppRegistry.registerComponent(name, () => App);
  running = AppRegistry.runApplication(name, {
    rootTag: document.getElementById('app'),
    initialProps: { device, store },
  });
  return store;
};
