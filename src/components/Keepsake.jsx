import { View } from 'react-native';
import { silhouette } from '../character/art/shapes';
import { MOTIF_BOX, motifs } from '../character/motifs';
import Picture from '../character/Picture';
import { palettes } from '../constants/tokens';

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
