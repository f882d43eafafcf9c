import { View } from 'react-native';
import CountdownCard from '../../../components/care/CountdownCard';
import AppText from '../../../components/ui/AppText';
import Phrases from '../../../components/ui/Phrases';
import { player } from '../../../constants/wording/care';
import { LEAD_IN_MS } from '../../../rules/playback';

const outlookAt = (steps, { index, leftMs }, elapsedMs) => {
  if (elapsedMs < 0) {
    return {
      heading: player.leadIn,
      line: player.leadInHint,
      leftMs: -elapsedMs,
      totalMs: LEAD_IN_MS,
    };
  }
  const next = steps[index + 1];
  return {
    heading: next ? player.next : player.last,
    line: next ? next.cue : player.lastHint,
    leftMs,
    totalMs: steps[index].durationSec * 1000,
  };
};

const UpNext = ({ steps, position, playback: { elapsedMs, totalMs } }) => {
  const { heading, line, ...countdown } = outlookAt(steps, position, elapsedMs);
  return (
    <CountdownCard {...countdown}>
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Phrases variant="caption" tone="inkSoft" className="shrink">
            {heading}
          </Phrases>
          {elapsedMs >= 0 && (
            <AppText variant="caption" tone="inkSoft">
              {player.timeLeft(Math.ceil((totalMs - elapsedMs) / 1000))}
            </AppText>
          )}
        </View>
        <Phrases variant="strong">{line}</Phrases>
      </View>
    </CountdownCard>
  );
};

export default UpNext;
