export * from 'react-native-web';
export { BackHandler } from './backHandler';
export { useWindowDimensions } from './windowDimensions';
