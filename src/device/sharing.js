import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { SHARED_CARD_PIXELS } from '../constants/tokens';
import { nativePhone } from './nativePhone';

// Saving to Photos would need a permission that the app does not ask for.
const excludedActivityTypes = ['com.apple.UIKit.activity.SaveToCameraRoll'];

const capture = (view, size) =>
  captureRef(view, {
    format: 'png',
    result: 'tmpfile',
    width: size,
    height: size,
  });

// On iOS the size is in points, and the file comes back as a bare path.
const shareOnIos = async view => {
  const path = await capture(view, SHARED_CARD_PIXELS / PixelRatio.get());
  await Share.share({ url: `file://${path}` }, { excludedActivityTypes });
};

// On Android, React Native's Share sends text only.
const shareOnAndroid = async view =>
  nativePhone.shareImage(await capture(view, SHARED_CARD_PIXELS));

export const sharing = {
  shareView: Platform.OS === 'ios' ? shareOnIos : shareOnAndroid,
};
