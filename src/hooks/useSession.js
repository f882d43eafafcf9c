import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { routes } from '../constants/routes';
import { useActions } from '../context/AppContext';

/** Records the `planned` session once it is finished, and then opens Result. */
export const useSession = (planned, isFinished) => {
  const navigation = useNavigation();
  const { beginSession, finishSession } = useActions();
  const [session] = useState(() => beginSession(planned));
  const [isUnsaved, setIsUnsaved] = useState(false);

  const save = useCallback(() => {
    const isSaved = finishSession(session);
    setIsUnsaved(!isSaved);
    if (isSaved && navigation.isFocused()) {
      navigation.replace(routes.result);
    }
  }, [session, finishSession, navigation]);

  useEffect(() => {
    if (isFinished) {
      save();
    }
  }, [isFinished, save]);

  return { isUnsaved, save };
};
