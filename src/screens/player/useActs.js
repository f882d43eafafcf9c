import { useMemo, useState } from 'react';
import { choreograph } from '../../character/motion/choreography';
import { takingOver } from '../../character/motion/timeline';
import { useActions, useSelected } from '../../context/AppContext';
import { withRests } from '../../rules/rests';
import { selectSettings } from '../../store/selectors';

/**
 * The `steps` and `acts` of a routine as this user does it, the times at which
 * its phases change, and a function that rests a move or brings it back.
 */
export const useActs = (routine, stage) => {
  const { toggleRested } = useActions();
  const { restedMoves } = useSelected(selectSettings);
  const [change, setChange] = useState(null);
  const [isUnsaved, setIsUnsaved] = useState(false);

  const plan = useMemo(() => {
    const own = withRests(routine, restedMoves);
    const acts = choreograph(own, stage);
    return {
      steps: own.steps,
      acts: change ? takingOver(acts, change.acts, change.atSec) : acts,
      marksMs: acts.flatMap(act =>
        act.phases.map(phase => Math.ceil(phase.endSec * 1000)),
      ),
    };
  }, [change, restedMoves, routine, stage]);

  const toggleRest = (move, atSec) => {
    setChange({ acts: plan.acts, atSec });
    setIsUnsaved(!toggleRested(move));
  };

  return { ...plan, toggleRest, isUnsaved };
};
