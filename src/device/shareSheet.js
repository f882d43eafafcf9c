import { Platform, Share } from 'react-native';
import { nativePhone } from './nativePhone';

// Saving to Photos would need a permission that the app does not ask for.
const excludedActivityTypes = ['com.apple.UIKit.activity.SaveToCameraRoll'];

// On Android, React Native's Share sends text only.
export const openShareSheet = (url, mimeType) =>
  Platform.OS === 'ios'
    ? Share.share({ url }, { excludedActivityTypes })
    : nativePhone.shareFile(url, mimeType);
