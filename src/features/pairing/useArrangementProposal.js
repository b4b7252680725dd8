import { useLayoutEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectGroups } from '../core/selectors';
import { selectPairRules } from './pairingSelectors';
import { proposeArrangement } from './pairingThunks';

/**
 * Plans groups for `objective` and the grouping rules of `customFields`, and again when they, the
 * pair rules or (through Undo) the groups change. `proposal` is the result of proposeArrangement;
 * `proposeAnother()` replaces it with one that has not been shown.
 */
export const useArrangementProposal = (objective, customFields) => {
  const dispatch = useDispatch();
  const pairRules = useSelector(selectPairRules);
  const groups = useSelector(selectGroups);
  const [proposals, setProposals] = useState([]);

  // A layout effect runs before the first paint, so the screen opens with its proposal.
  useLayoutEffect(() => {
    setProposals([dispatch(proposeArrangement({ objective, customFields }))]);
  }, [dispatch, objective, customFields, pairRules, groups]);

  const proposeAnother = () => {
    const nextProposal = dispatch(
      proposeArrangement({
        objective,
        customFields,
        pastGroups: proposals[0].pastGroups,
        rejectedArrangements: proposals.map(({ arrangement }) => arrangement),
      }),
    );
    if (nextProposal) {
      setProposals([...proposals, nextProposal]);
    }
  };

  return { proposal: proposals.at(-1), proposeAnother };
};
