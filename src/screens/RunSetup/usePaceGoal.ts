import {useMemo, useState} from 'react';
import {useProfile} from '../../contexts/account';
import {createDefaultGoal} from '../../domain/coaching/paceGoal';
import type {FormTargets, PaceGoal} from '../../domain/model/run';
import {
  computeFormTargets,
  computePaceSuggestion,
  type PaceSuggestion,
} from '../../domain/training/paceSuggestion';
import {useRecentRuns} from '../../hooks/insights';

interface PaceGoalState {
  /** The runner's choice, or the suggestion until there is one. */
  goal: PaceGoal;
  formTargets: FormTargets;
  /** Undefined while the recent runs are loading, or when they could not be read. */
  suggestion: PaceSuggestion | null | undefined;
  onChange: (goal: PaceGoal) => void;
}

export function usePaceGoal(lastGoal: PaceGoal | null): PaceGoalState {
  const {heightCm, units} = useProfile();
  const {data: history} = useRecentRuns();
  const [chosenGoal, onChange] = useState(lastGoal);
  return useMemo(() => {
    const suggestion =
      history && computePaceSuggestion(history, chosenGoal?.targetDistanceM ?? null);
    const goal = chosenGoal ?? createDefaultGoal(suggestion?.paceSPerKm ?? null, units);
    const formTargets = computeFormTargets(goal.targetPaceS, history?.runs ?? [], heightCm);
    return {goal, formTargets, suggestion, onChange};
  }, [chosenGoal, heightCm, history, units]);
}
