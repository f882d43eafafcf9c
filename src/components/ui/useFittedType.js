import { useState } from 'react';
import { largestScaleOf, scaledType } from '../../constants/tokens';
import { useWindow } from '../../context/display';
import { widestPhraseOf } from '../../utils/phrases';

// From this window width, every phrase fits its place at the normal text size.
const ROOMY_WIDTH = 360;

/**
 * Props for a Text, which stop its growth at the largest scale. Where large type
 * or a narrow screen would break a word of `text`, they set it as large as its
 * room allows.
 */
export const useFittedType = (text, size) => {
  const { fontScale, width } = useWindow();
  const [fitted, setFitted] = useState(null);
  const setting = `${fontScale} ${width} ${text}`;

  if (fitted?.setting === setting) {
    return { key: fontScale, allowFontScaling: false, style: fitted.style };
  }

  const [fontSize, lineHeight] = scaledType(size, fontScale);
  // On Android, `maxFontSizeMultiplier` would cap the letters and not the lines.
  const capped = fontScale > largestScaleOf(size) && {
    allowFontScaling: false,
    style: { fontSize, lineHeight },
  };

  const onLayout = ({ nativeEvent: { layout } }) => {
    const ems = widestPhraseOf(text);
    if (ems * fontSize > layout.width + 1) {
      const style = {
        fontSize: Math.floor((layout.width - 1) / ems),
        lineHeight,
      };
      setFitted({ setting, style });
    }
  };

  // A new key makes a text that is already on show report its room.
  const measured = width / fontScale < ROOMY_WIDTH && {
    key: fontScale,
    onLayout,
  };
  return { ...capped, ...measured };
};
