import { View } from 'react-native';
import FindPicture from '../../../components/rewards/FindPicture';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Phrases from '../../../components/ui/Phrases';
import { recordWords } from '../../../constants/wording/collection';
import { dates, titles } from '../../../constants/wording/common';
import { routineById } from '../../../content/routines';
import { useSelected } from '../../../context/AppContext';
import { useIsTextLarge } from '../../../context/display';
import { flowerOn } from '../../../rules/finds/almanac';
import { shownTimeOf } from '../../../rules/sessionTime';

const titleOf = ({ kind, routineId }) =>
  kind === 'eyeLevel'
    ? titles.eyeLevel
    : routineById(routineId)?.title ?? recordWords.retiredRoutine;

const DaySessions = ({ date, sessions }) => {
  const pastOffsets = useSelected(state => state.records.pastOffsets);
  const { id, name } = flowerOn(date);
  return (
    <Card
      className={`gap-3 p-3 ${useIsTextLarge() ? '' : 'flex-row items-start'}`}
    >
      <FindPicture find={{ kind: 'flower', id }} size={48} />
      <View className="shrink grow gap-1">
        <AppText role="heading" variant="strong">
          {`${dates.day(date)} ${name}`}
        </AppText>
        {sessions.map(session => (
          <View
            key={session.id}
            className="flex-row flex-wrap items-center gap-x-2"
          >
            <AppText variant="caption" tone="inkSoft">
              {shownTimeOf(session, pastOffsets)}
            </AppText>
            <Phrases variant="caption" className="shrink grow">
              {titleOf(session)}
            </Phrases>
            {session.xpGained > 0 && (
              <AppText variant="label" tone="leaf">
                {recordWords.xp(session.xpGained)}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
};

export default DaySessions;
