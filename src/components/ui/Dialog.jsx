import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BACKDROP_OPACITY } from '../../constants/tokens';
import { common } from '../../constants/wording/common';
import { useDevice } from '../../context/AppContext';
import Backdrop from './Backdrop';
import Button from './Button';
import { lastPressed } from './lastPressed';
import Phrases from './Phrases';
import { holdTaps, useTap, useTapHold } from './tapGuard';

const MARGIN = 12;
const FADE_MS = 160;

/**
 * Open for as long as it is rendered. It closes at once, because on iOS a
 * closing dialog takes with it whatever was opened next. `main` and `quiet` are
 * the props of its two buttons; one that is a list of choices has no `main`.
 */
const Dialog = ({
  title,
  picture,
  main,
  quiet,
  onDismiss = quiet.onPress,
  children,
}) => {
  const { screenReader } = useDevice();
  const insets = useSafeAreaInsets();
  const titleRef = useRef(null);
  const backButton = useTap(onDismiss);

  useTapHold();
  useEffect(() => {
    const opener = lastPressed.current;
    return () => screenReader.focus(opener);
  }, [screenReader]);

  return (
    <Modal
      isVisible
      statusBarTranslucent
      useNativeDriver
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={FADE_MS}
      backdropOpacity={BACKDROP_OPACITY}
      backdropTransitionInTiming={FADE_MS}
      style={{
        margin: MARGIN,
        marginTop: MARGIN + insets.top,
        marginBottom: MARGIN + insets.bottom,
      }}
      customBackdrop={<Backdrop onPress={onDismiss} />}
      onBackButtonPress={backButton.onPress}
      onShow={holdTaps}
      onModalShow={() => screenReader.focus(titleRef)}
    >
      <View
        className="max-h-full w-full max-w-sm self-center overflow-hidden rounded-dialog bg-card"
        onAccessibilityEscape={onDismiss}
      >
        <ScrollView
          tabIndex={0}
          contentContainerClassName="gap-3 px-4 pb-3 pt-6"
        >
          {picture}
          <Phrases ref={titleRef} isCentered role="heading" variant="heading">
            {title}
          </Phrases>
          {children}
        </ScrollView>
        <View className="gap-1 px-4 pb-3 pt-1">
          {main && <Button {...main} />}
          <Button kind="quiet" label={common.cancel} {...quiet} />
        </View>
      </View>
    </Modal>
  );
};

export default Dialog;
