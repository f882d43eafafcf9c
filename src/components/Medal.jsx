import { memo } from 'react';
import { MEDAL_BOX, medalShapes } from '../character/art/medals';
import { silhouette } from '../character/art/shapes';
import Picture from '../character/Picture';
import { usePalette } from '../context/theme';

const Medal = ({ badge, size, isLocked }) => {
  const palette = usePalette();
  const shapes = medalShapes(badge);
  return (
    <Picture
      shapes={
        isLocked ? silhouette(shapes, palette.inset, palette.ghost) : shapes
      }
      box={MEDAL_BOX}
      size={size}
    />
  );
};

export default memo(Medal);
