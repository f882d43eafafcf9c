import { useEffect } from 'react';
import { View } from 'react-native';
import BadgeCard from '../../../components/rewards/BadgeCard';
import { useTapHold } from '../../../components/ui/tapGuard';
import { BACKDROP_OPACITY } from '../../../constants/tokens';

// Long enough for the card to be drawn before it is captured.
const DRAWN_AFTER_MS = 400;

const BACKDROP = { backgroundColor: `rgba(0, 0, 0, ${BACKDROP_OPACITY})` };

/** Shows the card being shared. A real dialog could close the iOS share sheet. */
const ShareOverlay = ({ badge, cardRef, onShown }) => {
  useTapHold();
  useEffect(() => {
    const timer = setTimeout(onShown, DRAWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [onShown]);

  return (
    <View className="absolute inset-0 justify-center" style={BACKDROP}>
      <BadgeCard ref={cardRef} badge={badge} />
    </View>
  );
};

export default ShareOverlay;
