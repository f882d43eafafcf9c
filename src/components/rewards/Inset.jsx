import { View } from 'react-native';

/** Centres its children over a box of a picture drawn at `unit` points a unit. */
const Inset = ({ box, unit, children }) => {
  const [left, top, width, height] = box.map(length => length * unit);
  return (
    <View
      className="absolute items-center justify-center"
      style={{ left, top, width, height }}
    >
      {children}
    </View>
  );
};

export default Inset;
