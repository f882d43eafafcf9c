import { Platform, Vibration } from 'react-native';
import { nativePhone } from './nativePhone';

const PULSE_MS = 40;

export const haptics = {
  // On iOS, Vibration is a fixed buzz of about 400 ms.
  pulse: () =>
    Platform.OS === 'ios' ? nativePhone?.pulse() : Vibration.vibrate(PULSE_MS),
};
