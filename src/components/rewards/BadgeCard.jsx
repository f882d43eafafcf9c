import { Text, useWindowDimensions, View } from 'react-native';
import { fonts, palettes } from '../../constants/tokens';
import { badgeWords } from '../../constants/wording/collection';
import { common, dates } from '../../constants/wording/common';
import Picture from '../../drawing/Picture';
import { useEarnedDate } from '../../hooks/useEarnedDate';
import { useLook } from '../../hooks/useLook';
import { BADGE_SCENE_BOX, badgeSceneShapes } from '../../scenery/badgeScene';
import { skyGradient } from '../../scenery/sky';
import Gradient from '../ui/Gradient';
import Labelled from '../ui/Labelled';

const { ink, inkSoft, leaf } = palettes.light;

/** The square picture that is shared. No theme or text size changes it. */
const BadgeCard = ({ badge, ref }) => {
  const { stage, outfit } = useLook();
  const size = Math.min(useWindowDimensions().width - 40, 390);
  const date = dates.full(useEarnedDate(badge));
  const detail = `${badgeWords.condition(badge)}・${date}`;
  const unit = size / BADGE_SCENE_BOX[2];

  const lettering = (text, points, color) => (
    <Text
      allowFontScaling={false}
      style={{
        color,
        fontFamily: fonts.bold,
        fontSize: points * unit,
        lineHeight: points * unit * 1.45,
      }}
    >
      {text}
    </Text>
  );

  return (
    <Labelled
      label={`${badge.title} ${detail}`}
      className="self-center overflow-hidden rounded-card"
    >
      <View
        ref={ref}
        collapsable={false}
        className="bg-card"
        style={{ width: size, height: size }}
      >
        <Gradient colors={skyGradient(5, 'light')} />
        <Picture
          shapes={badgeSceneShapes(badge, stage, outfit)}
          box={BADGE_SCENE_BOX}
          size={size}
        />
        <View
          className="absolute"
          style={{ top: 277 * unit, left: 30 * unit, right: 30 * unit }}
        >
          {lettering(badge.title, 23, ink)}
          <View className="flex-row items-center justify-between">
            {lettering(detail, 11.5, inkSoft)}
            {lettering(common.appName, 16, leaf)}
          </View>
        </View>
      </View>
    </Labelled>
  );
};

export default BadgeCard;
