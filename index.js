import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { device } from './src/device';
import { watchReminders } from './src/device/reminderEvents';
import { createAppStore } from './src/store/createAppStore';

// On Android this also runs, with no screen, each time a reminder is delivered.
const store = createAppStore(device);
watchReminders(store.actions);

const PhoneApp = () => <App device={device} store={store} />;

AppRegistry.registerComponent(name, () => PhoneApp);
