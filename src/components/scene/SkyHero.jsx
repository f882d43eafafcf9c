import { useIsFocused } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScheme } from '../../context/display';
import { useAmbience } from '../../hooks/useAmbience';
import { foregroundColor } from '../../scenery/land';
import { isSkyDark } from '../../scenery/light';
import Themed from '../ui/Themed';
import Sky from './Sky';

const LightStatusBar = () =>
  useIsFocused() && <StatusBar barStyle="light-content" />;

/**
 * The top of Home and Result: sky behind the status bar, content below it.
 * Under a night sky the content takes the dark palette, in either theme.
 */
const SkyHero = ({ stage, isLit, children }) => {
  const scheme = useScheme();
  const ambience = useAmbience();
  const isDark = isSkyDark(scheme, ambience);
  return (
    <Themed
      scheme={isDark ? 'dark' : 'light'}
      className="grow overflow-hidden rounded-b-dialog"
    >
      {isDark && <LightStatusBar />}
      <Sky stage={stage} isLit={isLit} />
      <View style={{ height: useSafeAreaInsets().top }} />
      {children}
      {/* The first card overlaps this strip, and so hides no flower or foot. */}
      <View
        className="-mt-px h-6"
        style={{ backgroundColor: foregroundColor(scheme, ambience, isLit) }}
      />
    </Themed>
  );
};

export default SkyHero;
