import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useDevice, useSelected } from '../context/AppContext';
import { usePalette } from '../context/display';
import LoadError from '../screens/trouble/LoadError';
import AppStack from './AppStack';
import { useWidgetLink } from './useWidgetLink';

const Root = () => {
  const { system } = useDevice();
  const navigation = useNavigationContainerRef();
  const isLoaded = useSelected(state => state.isLoaded);
  const isAcknowledged = useSelected(
    state => state.records.settings.safetyAcknowledged,
  );
  const followWaitingLink = useWidgetLink(navigation);
  const colors = { ...DefaultTheme.colors, background: usePalette().pageTop };

  const handleReady = () => {
    followWaitingLink();
    system.hideSplash();
  };

  return isLoaded ? (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
      onStateChange={followWaitingLink}
    >
      <AppStack isAcknowledged={isAcknowledged} />
    </NavigationContainer>
  ) : (
    <LoadError />
  );
};

export default Root;
