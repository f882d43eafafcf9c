import { icons } from '../../constants/icons';
import { badgeWords } from '../../constants/wording/collection';
import Button from '../ui/Button';
import Note from '../ui/Note';

/** Takes what `useCardSharing` gives. */
const ShareButton = ({ share, hasFailed }) => (
  <>
    {hasFailed && <Note isProblem>{badgeWords.shareFailed}</Note>}
    <Button label={badgeWords.share} icon={icons.share} onPress={share} />
  </>
);

export default ShareButton;
