import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScheme } from '../../context/theme';
import { grass } from '../../scenery/land';
import Sky from './Sky';

/** The top of Home and Result: sky behind the status bar, content below it. */
const SkyHero = ({ stage, children }) => (
  <View
    className="grow overflow-hidden rounded-b-dialog"
    style={{ paddingTop: useSafeAreaInsets().top }}
  >
    <Sky stage={stage} />
    {children}
    {/* The first card overlaps this strip, and so hides no flower or foot. */}
    <View
      className="-mt-px h-6"
      style={{ backgroundColor: grass[useScheme()].near }}
    />
  </View>
);

export default SkyHero;
