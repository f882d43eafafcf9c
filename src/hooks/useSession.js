import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { routes } from '../constants/routes';
import { useActions, useDevice } from '../context/AppContext';
import { useIsLive } from './useIsLive';
import { useUnderWay } from './useUnderWay';

/** Records the `planned` session once it is finished, and then opens Result. */
export const useSession = (planned, { progress, isStopped, isFinished }) => {
  const navigation = useNavigation();
  const { clock } = useDevice();
  const { beginSession, resumeSession, finishSession } = useActions();
  const isLive = useIsLive();
  const [session, setSession] = useState(() => beginSession(planned));
  const finishedAt = useRef(null);
  const [isUnsaved, setIsUnsaved] = useState(false);

  useUnderWay({ progress, isStopped, isUnsaved });

  const save = useCallback(() => {
    // A retry on a later day still counts for the day of the care.
    finishedAt.current ??= clock.now();
    const isSaved = finishSession(session, finishedAt.current);
    setIsUnsaved(!isSaved);
    if (isSaved && navigation.isFocused()) {
      navigation.replace(routes.result);
    }
  }, [session, clock, finishSession, navigation]);

  useEffect(() => {
    if (isLive && !isFinished) {
      setSession(resumeSession);
    }
  }, [isLive, isFinished, resumeSession]);

  useEffect(() => {
    if (isFinished) {
      save();
    }
  }, [isFinished, save]);

  return { isUnsaved, save };
};
