import { Platform } from 'react-native';

// Expo's modules read this as they load, and expect it of Expo's Babel preset.
process.env.EXPO_OS = Platform.OS;
