import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/theme';
import Gradient from './Gradient';
import { useTapHold } from './tapGuard';

/**
 * Owns the page colour, the safe area and scrolling. `header` and `footer` stay
 * in place. A `hero` runs edge to edge, under the status bar, and scrolls.
 */
const Screen = ({ header, hero, footer, children }) => {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  useTapHold();
  return (
    <View className="flex-1" style={{ paddingBottom: bottom }}>
      <Gradient colors={[palette.pageTop, palette.pageBottom]} />
      {!hero && <View style={{ paddingTop: top }}>{header}</View>}
      <ScrollView tabIndex={0} contentContainerClassName="grow">
        {hero}
        <View className={`gap-3 px-5 pb-3 ${hero ? '-mt-6' : 'grow pt-1'}`}>
          {children}
        </View>
      </ScrollView>
      {footer && <View className="gap-2 px-5 pb-3 pt-1">{footer}</View>}
    </View>
  );
};

export default Screen;
