import { Linking, Platform } from 'react-native';

let isLaunchLinkSpent = false;

export const links = {
  /** Delivers the link that opened the app, if any, and then each new one. */
  subscribe: listener => {
    if (!isLaunchLinkSpent) {
      Linking.getInitialURL().then(url => url && listener(url));
    }
    // iOS keeps one for the life of the process, Android one for each activity.
    isLaunchLinkSpent = Platform.OS === 'ios';
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
