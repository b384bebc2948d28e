import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useAccount} from '../contexts/account';
import {computeInsights, type Insights} from '../domain/training/insights';
import {selectRecentHistory, type TrainingHistory} from '../domain/training/trainingHistory';
import {useToday} from './useToday';

/** The date is part of the key, so every figure rolls over at midnight. */
function useTrainingHistory<Result>(
  select: (history: TrainingHistory) => Result,
): UseQueryResult<Result> {
  const {library} = useAccount();
  const today = useToday();
  return useQuery({
    queryKey: ['library', 'trainingHistory', today],
    queryFn: () => library.getTrainingHistory(today),
    placeholderData: keepPreviousData,
    select,
  });
}

export function useInsights(): UseQueryResult<Insights> {
  return useTrainingHistory(computeInsights);
}

/** Returns the history with only the runs of the last 30 days. */
export function useRecentRuns(): UseQueryResult<TrainingHistory> {
  return useTrainingHistory(selectRecentHistory);
}
