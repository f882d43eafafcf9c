import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/display';
import Gradient from './Gradient';
import { useTapHold } from './tapGuard';

/**
 * The page colour and the safe area, around something that scrolls. `header`
 * and `footer` stay in place.
 */
const Page = ({ header, footer, isUnderStatusBar, children }) => {
  const palette = usePalette();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: isUnderStatusBar ? 0 : top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  useTapHold();
  return (
    <View className="flex-1" style={safeArea}>
      <Gradient colors={[palette.pageTop, palette.pageBottom]} />
      {header}
      {children}
      {footer && <View className="gap-2 px-5 pb-3 pt-1">{footer}</View>}
    </View>
  );
};

export default Page;
