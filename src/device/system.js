import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';

export const system = {
  openSettings: () => Linking.openSettings(),
  hideSplash: () => BootSplash.hide({ fade: true }),
};
