import { View } from 'react-native';
import { seasonOfFind } from '../../content/finds';
import { SEASON_TINTS } from '../../scenery/finds';
import FindArt from './FindArt';

/** A find on its season's tint: the brown line needs a light ground, in dark mode too. */
const FindPicture = ({ find, size, isHidden }) => {
  const { ground, shade } = SEASON_TINTS[seasonOfFind(find)];
  return (
    <View
      className="items-center rounded-control p-1"
      style={{ backgroundColor: ground }}
    >
      <FindArt find={find} size={size} shade={isHidden ? shade : null} />
    </View>
  );
};

export default FindPicture;
