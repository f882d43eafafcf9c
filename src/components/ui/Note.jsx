import { View } from 'react-native';
import { icons } from '../../constants/icons';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Icon from './Icon';
import Phrases from './Phrases';
import { TINTS } from './tints';

/** A kind remark, or with `isProblem` something to put right. Both are spoken. */
const Note = ({ isProblem, children }) => {
  const tone = isProblem ? 'coin' : 'leaf';
  useAnnouncement(children);
  return (
    <View
      className={`flex-row items-center gap-3 rounded-control px-4 py-2.5 ${TINTS[tone]}`}
    >
      <Icon icon={isProblem ? icons.attention : icons.seedling} tone={tone} />
      <Phrases
        variant="caption"
        className="flex-1"
        role={isProblem ? 'alert' : undefined}
      >
        {children}
      </Phrases>
    </View>
  );
};

export default Note;
