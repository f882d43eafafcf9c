import { Platform } from 'react-native';
import { CARD_SHADOW } from '../../constants/tokens';

const ANDROID_9 = 28;

/** Android draws no `boxShadow` before version 9. */
export const cardShadow =
  Platform.OS === 'android' && Platform.Version < ANDROID_9
    ? { elevation: 2 }
    : { boxShadow: CARD_SHADOW };

/** iOS has no radio or checkbox, and React Native would name them in English. */
export const roleProps = (role, isChecked) =>
  Platform.OS === 'ios' && ['radio', 'checkbox'].includes(role)
    ? { role: 'button', 'aria-selected': isChecked }
    : { role, 'aria-checked': isChecked };
