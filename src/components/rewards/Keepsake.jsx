import { View } from 'react-native';
import { palettes } from '../../constants/tokens';
import Picture from '../../drawing/Picture';
import { silhouette } from '../../drawing/shapes';
import { MOTIF_BOX, motifs } from '../../scenery/motifs';

// The brown line needs a light ground, in dark mode too.
const { leafTint, inkMuted } = palettes.light;

const Keepsake = ({ keepsake, size, isHidden }) => {
  const shapes = motifs[keepsake.motif];
  return (
    <View className="rounded-control p-1" style={{ backgroundColor: leafTint }}>
      <Picture
        shapes={isHidden ? silhouette(shapes, inkMuted) : shapes}
        box={MOTIF_BOX}
        size={size}
      />
    </View>
  );
};

export default Keepsake;
