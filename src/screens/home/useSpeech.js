import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { home } from '../../constants/wording/care';
import { offerWords } from '../../constants/wording/settings';
import { useActions, useDevice, useSelected } from '../../context/AppContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWhileLive } from '../../hooks/useWhileLive';
import { lineFor } from '../../rules/talk';
import { selectIsWelcomeDue, selectSettings } from '../../store/selectors';

const UNTOUCHED = { taps: 0, isReply: false };

/**
 * What is being said in the garden, given what it looks like. `sayNext` has
 * めぶまる say something else, and `sayReply` passes on the visitor's answer.
 * An offer that is due takes the place of the first line.
 */
export const useSpeech = scene => {
  const { screenReader } = useDevice();
  const { markWelcomeShown } = useActions();
  const date = useSelected(state => state.today);
  const isWelcomeDue = useSelected(selectIsWelcomeDue);
  const { offerDue, remindersOn } = useSelected(selectSettings);
  const [isWelcoming, setIsWelcoming] = useState(isWelcomeDue);
  const [talk, setTalk] = useState(UNTOUCHED);

  useWhileLive(
    useCallback(() => {
      if (isWelcomeDue) {
        setIsWelcoming(true);
        markWelcomeShown();
      }
    }, [isWelcomeDue, markWelcomeShown]),
  );

  // Coming back to Home starts again from the day's news.
  useFocusEffect(
    useCallback(
      () => () => {
        setIsWelcoming(false);
        setTalk(UNTOUCHED);
      },
      [],
    ),
  );

  const lineOf = ({ taps, isReply }) =>
    isReply && scene.visit
      ? scene.visit.visitor.meetings[scene.visit.meeting].reply
      : lineFor({ ...scene, date }, taps);

  const say = next => {
    setIsWelcoming(false);
    setTalk(next);
    screenReader.announce(lineOf(next));
  };

  const answer =
    talk.isAnswer &&
    (remindersOn ? offerWords.accepted : offerWords.notAllowed);
  useAnnouncement(answer);

  return {
    line: isWelcoming ? home.welcome : answer || lineOf(talk),
    isOffering: offerDue && !isWelcoming && talk === UNTOUCHED,
    answerOffer: () => setTalk({ ...UNTOUCHED, isAnswer: true }),
    sayNext: () => say({ taps: talk.taps + 1, isReply: false }),
    sayReply: () => say({ ...talk, isReply: true }),
  };
};
