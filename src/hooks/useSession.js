import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { routes } from '../constants/routes';
import { useActions, useDevice } from '../context/AppContext';
import { useIsLive } from './useIsLive';
import { useUnderWay } from './useUnderWay';

/** Begins the `planned` session when it is first seen. Once finished it is recorded, and Result opens. */
export const useSession = (planned, { progress, isStopped, isFinished }) => {
  const navigation = useNavigation();
  const { clock } = useDevice();
  const { beginSession, resumeSession, finishSession } = useActions();
  const isLive = useIsLive();
  const session = useRef(planned);
  const finishedAt = useRef(null);
  const [isUnsaved, setIsUnsaved] = useState(false);

  useUnderWay({ progress, isStopped, isUnsaved });

  const save = useCallback(() => {
    // A retry on a later day still counts for the day of the care.
    finishedAt.current ??= clock.now();
    const isSaved = finishSession(session.current, finishedAt.current);
    setIsUnsaved(!isSaved);
    if (isSaved && navigation.isFocused()) {
      navigation.replace(routes.result);
    }
  }, [clock, finishSession, navigation]);

  useEffect(() => {
    if (isLive && !isFinished) {
      const takeUp = session.current.id ? resumeSession : beginSession;
      session.current = takeUp(session.current);
    }
  }, [isLive, isFinished, beginSession, resumeSession]);

  // Result need not wait for a frame of the finished timer.
  useLayoutEffect(() => {
    if (isFinished) {
      save();
    }
  }, [isFinished, save]);

  return { isUnsaved, save };
};
