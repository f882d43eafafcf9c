import { View } from 'react-native';
import { portraitBox } from '../../character/framing';
import { RESTING } from '../../character/motion/stances';
import { figureShapes } from '../../character/stills';
import { common, dates } from '../../constants/wording/common';
import { transferWords } from '../../constants/wording/transfer';
import { useIsTextLarge } from '../../context/display';
import Picture from '../../drawing/Picture';
import { STAGE_COUNT, stageAt } from '../../rules/growth';
import Labelled from '../ui/Labelled';
import Phrases from '../ui/Phrases';

const linesOf = ({ progress, tallies }) => [
  common.level(progress.level),
  transferWords.careDays(tallies.careDays),
  transferWords.lastCare,
  progress.lastCareDate
    ? dates.short(progress.lastCareDate)
    : transferWords.noCare,
];

const Portrait = ({ progress, outfit }) => {
  const stage = stageAt(progress.level);
  return (
    <View className="my-1 h-24">
      <Picture
        shapes={figureShapes(RESTING[stage], stage, outfit)}
        box={portraitBox(STAGE_COUNT - 1)}
      />
    </View>
  );
};

/** One side of an import. `records` is null when they would not open. */
const RecordsSummary = ({ title, records, isIncoming }) => {
  const isTextLarge = useIsTextLarge();
  const lines = records ? linesOf(records) : [transferWords.unknown];
  const surface = isIncoming
    ? 'border-leaf-bright bg-leaf-tint'
    : 'border-inset bg-inset';
  return (
    <Labelled
      label={[title, ...lines].join(' ')}
      className={`rounded-control border-2 px-1 py-2 ${surface} ${
        isTextLarge ? '' : 'flex-1'
      }`}
    >
      <Phrases
        isCentered
        variant="label"
        tone={isIncoming ? 'leaf' : 'inkSoft'}
      >
        {title}
      </Phrases>
      {records && !isTextLarge && <Portrait {...records} />}
      <View className="grow justify-center">
        {lines.map((line, index) => (
          <Phrases
            key={line}
            isCentered
            variant={records && index === 0 ? 'strong' : 'caption'}
          >
            {line}
          </Phrases>
        ))}
      </View>
    </Labelled>
  );
};

export default RecordsSummary;
