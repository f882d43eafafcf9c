import Button from '../../../components/ui/Button';
import { useTapHold } from '../../../components/ui/tapGuard';
import { player } from '../../../constants/wording/care';

/** For a move that someone dislikes. It stays quiet: the answer to pain is やめる. */
const RestButton = ({ isRested, onPress }) => {
  useTapHold(isRested);
  return (
    <Button
      kind="quiet"
      label={isRested ? player.unrest : player.rest}
      onPress={onPress}
    />
  );
};

export default RestButton;
