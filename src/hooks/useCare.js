import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { routes } from '../constants/routes';
import { useActions } from '../context/AppContext';

/** Records `activity` once it is finished, and then opens Result. */
export const useCare = (activity, isFinished) => {
  const navigation = useNavigation();
  const { beginCare, finishCare } = useActions();
  const [care] = useState(() => beginCare(activity));
  const [isUnsaved, setIsUnsaved] = useState(false);

  const save = useCallback(() => {
    const isSaved = finishCare(care);
    setIsUnsaved(!isSaved);
    if (isSaved && navigation.isFocused()) {
      navigation.replace(routes.result);
    }
  }, [care, finishCare, navigation]);

  useEffect(() => {
    if (isFinished) {
      save();
    }
  }, [isFinished, save]);

  return { isUnsaved, save };
};
