import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

/** Stop halts everything before it asks anything. Android's Back does the same. */
export const useStop = send => {
  const [isStopped, setIsStopped] = useState(false);

  const stop = useCallback(() => {
    send('pause');
    setIsStopped(true);
  }, [send]);

  const dismiss = () => setIsStopped(false);

  const goOn = () => {
    dismiss();
    send('resume');
  };

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          stop();
          return true;
        },
      );
      return () => subscription.remove();
    }, [stop]),
  );

  return { isStopped, stop, dismiss, goOn };
};
