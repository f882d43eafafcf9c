import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { holdTaps } from '../components/ui/tapGuard';
import { routes } from '../constants/routes';
import Album from '../screens/album/Album';
import FindDetail from '../screens/album/FindDetail';
import Areas from '../screens/areas/Areas';
import Routines from '../screens/areas/Routines';
import BadgeDetail from '../screens/badges/BadgeDetail';
import Badges from '../screens/badges/Badges';
import EyeLevel from '../screens/eyeLevel/EyeLevel';
import Growth from '../screens/growth/Growth';
import Home from '../screens/home/Home';
import Player from '../screens/player/Player';
import Records from '../screens/records/Records';
import Result from '../screens/result/Result';
import FirstNotice from '../screens/safety/FirstNotice';
import Notice from '../screens/safety/Notice';
import Licences from '../screens/settings/Licences';
import Privacy from '../screens/settings/Privacy';
import Settings from '../screens/settings/Settings';
import Transfer from '../screens/transfer/Transfer';
import Wardrobe from '../screens/wardrobe/Wardrobe';
import Preloadable from './Preloadable';

const Stack = createNativeStackNavigator();

const NO_SWIPE = { gestureEnabled: false, animation: 'fade' };

// A screen is told to leave before React renders, and a phone shows the next
// one some time after.
const TAP_HOLDS = { beforeRemove: holdTaps, transitionStart: holdTaps };

// Any routine takes over the preloaded route, and another one must start afresh.
const playerLayout = ({ route, children }) => (
  <Preloadable key={route.params.routineId}>{children}</Preloadable>
);

const AppStack = ({ isAcknowledged }) => (
  <Stack.Navigator
    screenOptions={{ headerShown: false }}
    screenListeners={TAP_HOLDS}
  >
    {isAcknowledged ? (
      <>
        <Stack.Screen name={routes.home} component={Home} />
        <Stack.Screen
          name={routes.player}
          component={Player}
          layout={playerLayout}
          options={NO_SWIPE}
        />
        <Stack.Screen
          name={routes.result}
          component={Result}
          options={NO_SWIPE}
        />
        <Stack.Screen name={routes.areas} component={Areas} />
        <Stack.Screen name={routes.routines} component={Routines} />
        <Stack.Screen name={routes.eyeLevel} component={EyeLevel} />
        <Stack.Screen name={routes.wardrobe} component={Wardrobe} />
        <Stack.Screen name={routes.badges} component={Badges} />
        <Stack.Screen name={routes.badge} component={BadgeDetail} />
        <Stack.Screen name={routes.album} component={Album} />
        <Stack.Screen name={routes.find} component={FindDetail} />
        <Stack.Screen name={routes.records} component={Records} />
        <Stack.Screen name={routes.growth} component={Growth} />
        <Stack.Screen name={routes.settings} component={Settings} />
        <Stack.Screen name={routes.transfer} component={Transfer} />
        <Stack.Screen name={routes.notice} component={Notice} />
        <Stack.Screen name={routes.privacy} component={Privacy} />
        <Stack.Screen name={routes.licences} component={Licences} />
      </>
    ) : (
      <Stack.Screen name={routes.firstNotice} component={FirstNotice} />
    )}
  </Stack.Navigator>
);

export default AppStack;
