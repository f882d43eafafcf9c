import { Platform, Share } from 'react-native';
import { nativePhone } from './nativePhone';

// Saving to Photos would need a permission that the app does not ask for.
const excludedActivityTypes = ['com.apple.UIKit.activity.SaveToCameraRoll'];

const SHEET_IS_UP_MS = 1000;

// React Native never answers when the user picks an app and then cancels in it.
const openIosSheet = url =>
  Promise.race([
    Share.share({ url }, { excludedActivityTypes }),
    new Promise(resolve => setTimeout(resolve, SHEET_IS_UP_MS)),
  ]);

/** Settles once the sheet is up. On Android, React Native's Share sends text only. */
export const openShareSheet = (url, mimeType) =>
  Platform.OS === 'ios'
    ? openIosSheet(url)
    : nativePhone.shareFile(url, mimeType);
