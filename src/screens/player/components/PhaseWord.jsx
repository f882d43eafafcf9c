import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Icon from '../../../components/ui/Icon';
import { useCompactVariant } from '../../../components/ui/textVariants';
import { icons } from '../../../constants/icons';
import { player } from '../../../constants/wording/care';
import { common } from '../../../constants/wording/common';
import { useIsTextLarge } from '../../../context/display';

// Large words would reach the 右 or 左 on the desk.
const CLEAR_OF = {
  right: 'items-start',
  left: 'items-end',
  none: 'items-center',
};

/** Lies over the picture, and says what to do this moment, or that time has stopped. */
const PhaseWord = ({ word, round, rounds, side, isPaused }) => {
  // At its usual size, large text would hide めぶまる's shoulders.
  const variant = useCompactVariant('heading', 'strong', 'label', 'tiny');
  const countVariant = useCompactVariant('label', 'tiny');
  const [padding, place] = useIsTextLarge()
    ? ['px-3', CLEAR_OF[side]]
    : ['px-4 py-1', CLEAR_OF.none];
  return (
    <View
      className={`pointer-events-none absolute inset-0 justify-end px-2 pb-1 ${place}`}
    >
      {isPaused && (
        <View className="absolute inset-0 rounded-dialog bg-page-top opacity-50" />
      )}
      {(isPaused || word) && (
        <View
          className={`flex-row items-center gap-2 rounded-full bg-card ${padding}`}
        >
          {isPaused && <Icon icon={icons.pause} tone="inkSoft" />}
          <AppText variant={variant}>{isPaused ? player.paused : word}</AppText>
          {!isPaused && rounds > 1 && (
            <AppText variant={countVariant} tone="inkSoft">
              {common.fraction(round, rounds)}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
};

export default memo(PhaseWord);
