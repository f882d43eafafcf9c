import { useCallback, useEffect, useRef, useState } from 'react';
import { useDevice } from '../context/AppContext';

const SLICE_MS = 80;

/**
 * Runs one job at a time, letting the screen draw between slices of it. `share` is
 * how far it has come, or null. It goes on only while the component is there.
 */
export const useLongJob = () => {
  const { clock } = useDevice();
  const running = useRef(null);
  const [share, setShare] = useState(null);

  const stop = useCallback(() => {
    running.current = null;
    setShare(null);
  }, []);

  useEffect(() => stop, [stop]);

  const run = async (job, onEnd) => {
    if (running.current) {
      return;
    }
    running.current = job;
    let sliceEndMs = clock.monotonicMs() + SLICE_MS;
    const result = await job(async done => {
      if (clock.monotonicMs() > sliceEndMs) {
        setShare(done);
        await new Promise(resolve => setTimeout(resolve));
        sliceEndMs = clock.monotonicMs() + SLICE_MS;
      }
      if (running.current !== job) {
        throw new Error('The job was stopped.');
      }
    });
    if (running.current === job) {
      stop();
      onEnd(result);
    }
  };

  return { share, run, stop };
};
