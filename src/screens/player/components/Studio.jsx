import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Demonstration from '../../../character/Demonstration';
import Gradient from '../../../components/ui/Gradient';
import { inks } from '../../../constants/tokens';
import { useScheme } from '../../../context/display';
import { useIsPreloaded } from '../../../context/preloading';
import { circle } from '../../../drawing/paths';
import Picture from '../../../drawing/Picture';
import { filled } from '../../../drawing/shapes';
import { skyGradient } from '../../../scenery/sky';

const LIGHT_BOX = [-53, -53, 106, 106];
const LIGHT = { light: 0.45, dark: 0.1 };

/** The demonstration on a plain sky, where no cloud can be taken for a guide. */
const Studio = props => {
  const scheme = useScheme();
  // It changes only while this is preloaded, and きせかえ must not wait for it.
  const outfit = useDeferredValue(props.outfit);
  return (
    <View className="grow overflow-hidden rounded-dialog">
      <Gradient colors={skyGradient(props.stage, scheme)} />
      <Picture
        shapes={[filled(circle(0, 0, 50), inks.white, LIGHT[scheme])]}
        box={LIGHT_BOX}
        style={StyleSheet.absoluteFill}
      />
      <Demonstration {...props} outfit={outfit} isUnseen={useIsPreloaded()} />
    </View>
  );
};

export default memo(Studio);
