import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { home } from '../../constants/wording/care';
import { useActions, useDevice, useSelected } from '../../context/AppContext';
import { useIsLive } from '../../hooks/useIsLive';
import { lineFor } from '../../rules/talk';
import {
  selectIsDoneToday,
  selectIsWelcomeDue,
  selectStage,
} from '../../store/selectors';

/** What めぶまる is saying, and a function that has it say something else. */
export const useSpeech = () => {
  const { clock, screenReader } = useDevice();
  const { markWelcomeShown } = useActions();
  const stage = useSelected(selectStage);
  const isDone = useSelected(selectIsDoneToday);
  const isWelcomeDue = useSelected(selectIsWelcomeDue);
  const isLive = useIsLive();
  const [isWelcoming, setIsWelcoming] = useState(isWelcomeDue);
  const [taps, setTaps] = useState(0);

  useEffect(() => {
    if (isLive && isWelcomeDue) {
      setIsWelcoming(true);
      markWelcomeShown();
    }
  }, [isLive, isWelcomeDue, markWelcomeShown]);

  useFocusEffect(useCallback(() => () => setIsWelcoming(false), []));

  const lineAfter = count => lineFor(clock.now(), stage, isDone, count);

  const sayNext = () => {
    setIsWelcoming(false);
    setTaps(taps + 1);
    screenReader.announce(lineAfter(taps + 1));
  };

  return [isWelcoming ? home.welcome : lineAfter(taps), sayNext];
};
