import { useState } from 'react';
import { useActions } from '../context/AppContext';
import { useLongJob } from './useLongJob';

/** The steps of ひきつぎ, and the `result` of the last. */
export const useTransfer = () => {
  const { exportRecords, pickRecords, importRecords } = useActions();
  const { share, run, stop } = useLongJob();
  const [result, setResult] = useState({});

  const start = job => {
    setResult({});
    run(job, setResult);
  };

  return {
    result,
    share,
    save: () => start(exportRecords),
    open: () => start(pickRecords),
    confirm: () =>
      run(onProgress => importRecords(result.contents, onProgress), setResult),
    cancel: () => {
      stop();
      setResult({});
    },
  };
};
