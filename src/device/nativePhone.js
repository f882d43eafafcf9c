import { NativeModules } from 'react-native';

/** The app's own native module. If it is missing, only its own jobs are lost. */
export const nativePhone = NativeModules.MebukubiPhone;
