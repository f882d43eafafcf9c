import { memo } from 'react';
import { usePalette } from '../../context/display';
import Picture from '../../drawing/Picture';
import { silhouette } from '../../drawing/shapes';
import { MEDAL_BOX, medalShapes } from '../../scenery/medals';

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
