import { useCallback, useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/ui/Button';
import Note from '../../components/ui/Note';
import Screen from '../../components/ui/Screen';
import { icons } from '../../constants/icons';
import { home, result } from '../../constants/wording/care';
import { badgeWords } from '../../constants/wording/collection';
import { badgeById } from '../../content/badges';
import { useSelected } from '../../context/AppContext';
import { useCardSharing } from '../../hooks/useCardSharing';
import Celebration from './components/Celebration';
import Gains from './components/Gains';
import News from './components/News';
import ShareOverlay from './components/ShareOverlay';
import WhatIsNear from './components/WhatIsNear';

const Result = ({ navigation }) => {
  const outcome = useSelected(state => state.outcome);
  const { cardRef, share, hasFailed } = useCardSharing();
  const [shownBadge, setShownBadge] = useState(null);
  const badges = outcome.badgeIds.map(badgeById);

  const handleCardShown = useCallback(async () => {
    await share();
    setShownBadge(null);
  }, [share]);

  const footer = (
    <>
      {hasFailed && <Note isProblem>{badgeWords.shareFailed}</Note>}
      <View className="flex-row flex-wrap gap-2">
        {badges.length > 0 && (
          <Button
            kind="soft"
            label={result.share}
            icon={icons.share}
            className="max-w-full grow"
            onPress={() => setShownBadge(badges[0])}
          />
        )}
        <Button
          label={result.done}
          className="grow-[4]"
          onPress={navigation.popToTop}
        />
      </View>
    </>
  );

  return (
    <>
      <Screen hero={<Celebration {...outcome} />} footer={footer}>
        <Gains {...outcome} />
        {outcome.isWelcome && <Note>{home.welcome}</Note>}
        {outcome.reward.isCapped && <Note>{result.capped}</Note>}
        {outcome.reward.areOnlyCoinsCut && <Note>{result.coinsCut}</Note>}
        {outcome.reward.isEyeLevelSpent && <Note>{result.eyeLevelSpent}</Note>}
        <News {...outcome} badges={badges} onShare={setShownBadge} />
        <WhatIsNear reward={outcome.reward} />
      </Screen>
      {shownBadge && (
        <ShareOverlay
          badge={shownBadge}
          cardRef={cardRef}
          onShown={handleCardShown}
        />
      )}
    </>
  );
};

export default Result;
