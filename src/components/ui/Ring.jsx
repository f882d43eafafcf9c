import { CircularProgress } from 'react-native-circular-progress';
import { usePalette } from '../../context/display';

const Ring = ({ share, size, children }) => {
  const palette = usePalette();
  return (
    <CircularProgress
      size={size}
      width={6}
      rotation={0}
      lineCap="round"
      fill={share * 100}
      tintColor={palette.leafBright}
      backgroundColor={palette.edge}
    >
      {() => children}
    </CircularProgress>
  );
};

export default Ring;
