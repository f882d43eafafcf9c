import { AppState } from 'react-native';

export const appState = {
  isActive: () => AppState.currentState === 'active',

  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
