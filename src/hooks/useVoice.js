import { useCallback, useEffect, useState } from 'react';
import { useActions, useDevice, useSelected } from '../context/AppContext';
import { selectSettings } from '../store/selectors';
import { useIsLive } from './useIsLive';

/**
 * 声のガイド for one screen: its switch, whether it `canSpeak`, and any
 * `trouble`: 'missing', 'givingWay' to a screen reader, or 'unsaved'.
 */
export const useVoice = () => {
  const { voice, screenReader } = useDevice();
  const { switchVoice } = useActions();
  const { voiceOn } = useSelected(selectSettings);
  const isWanted = useIsLive() && voiceOn;
  const [status, setStatus] = useState(null);
  const [isSaved, setIsSaved] = useState(true);

  useEffect(() => {
    if (!isWanted) {
      return;
    }
    let turns = 0;
    const look = async isReaderOn => {
      if (isReaderOn) {
        return 'givingWay';
      }
      return (await voice.prepare()) ? 'ready' : 'missing';
    };
    const unsubscribe = screenReader.subscribe(async isReaderOn => {
      const turn = ++turns;
      const found = await look(isReaderOn);
      if (turn === turns) {
        setStatus(found);
      }
    });
    return () => {
      turns++;
      unsubscribe();
      setStatus(null);
    };
  }, [isWanted, screenReader, voice]);

  const toggle = useCallback(
    () => setIsSaved(switchVoice(!voiceOn)),
    [switchVoice, voiceOn],
  );

  return {
    isOn: voiceOn,
    canSpeak: isWanted && status === 'ready',
    trouble: isSaved ? status !== 'ready' && status : 'unsaved',
    toggle,
  };
};

/**
 * Says `text`, if any, whenever it changes, and falls silent as soon as
 * `isHeard` ends. Only a line that `isLast` may finish after its screen has gone.
 */
export const useSpoken = (text, { isHeard, isLast = false }) => {
  const { voice } = useDevice();

  useEffect(() => {
    if (isHeard && !isLast) {
      return () => {
        voice.silence();
      };
    }
  }, [isHeard, isLast, voice]);

  useEffect(() => {
    if (isHeard && text) {
      voice.speak(text);
    }
  }, [isHeard, text, voice]);
};
