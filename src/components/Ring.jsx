import { CircularProgress } from 'react-native-circular-progress';
import { useIsTextLarge, usePalette } from '../context/theme';
import AppText from './AppText';

const Ring = ({ share, figure, size }) => {
  const palette = usePalette();
  return (
    <CircularProgress
      size={useIsTextLarge() ? 76 : size}
      width={6}
      rotation={0}
      lineCap="round"
      fill={share * 100}
      tintColor={palette.leafBright}
      backgroundColor={palette.edge}
    >
      {() => <AppText variant="heading">{figure}</AppText>}
    </CircularProgress>
  );
};

export default Ring;
