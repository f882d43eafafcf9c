import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sky from './Sky';

/** The top of Home and Result: sky behind the status bar, content below it. */
const SkyHero = ({ stage, children }) => (
  <View
    className="grow overflow-hidden rounded-b-dialog"
    style={{ paddingTop: useSafeAreaInsets().top }}
  >
    <Sky stage={stage} />
    {children}
  </View>
);

export default SkyHero;
