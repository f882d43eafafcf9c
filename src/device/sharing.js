import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { SHARED_CARD_PIXELS } from '../constants/tokens';
import { openShareSheet } from './shareSheet';

const capture = (view, size) =>
  captureRef(view, {
    format: 'png',
    result: 'tmpfile',
    width: size,
    height: size,
  });

// On iOS the size is in points, and the file comes back as a bare path.
const pictureOf = async view =>
  Platform.OS === 'ios'
    ? `file://${await capture(view, SHARED_CARD_PIXELS / PixelRatio.get())}`
    : capture(view, SHARED_CARD_PIXELS);

export const sharing = {
  shareView: async view => openShareSheet(await pictureOf(view), 'image/png'),
};
