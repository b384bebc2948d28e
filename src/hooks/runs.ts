import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useAccount, useUnits} from '../contexts/account';
import {useServices} from '../contexts/services';
import {addDays, DAYS_PER_WEEK, getWeekStart} from '../domain/calendar/localDate';
import type {ExportFormat} from '../domain/export/exportFormats';
import type {Run} from '../domain/model/run';
import type {HistoryWeek, LastRun, MonthTotals} from '../tasks/library/runHistory';
import type {RunSummary} from '../tasks/library/runSummary';

// `AccountProvider` refetches every 'library' query after a change, so no mutation here does.

/** The weeks loaded so far, newest first, from the week of `lastDate`; null starts at the newest. */
export function useHistoryWeeks(lastDate: string | null): UseInfiniteQueryResult<HistoryWeek[]> {
  const {library} = useAccount();
  return useInfiniteQuery({
    queryKey: ['library', 'history', lastDate],
    queryFn: ({pageParam}) => library.getHistoryPage(pageParam),
    initialPageParam: lastDate && addDays(getWeekStart(lastDate), DAYS_PER_WEEK - 1),
    placeholderData: keepPreviousData,
    getNextPageParam: page => page.nextToDate,
    select: ({pages}) => pages.flatMap(page => page.weeks),
  });
}

/** `month` is YYYY-MM. The previous month's data stays until the next has loaded. */
export function useMonthTotals(month: string): UseQueryResult<MonthTotals> {
  const {library} = useAccount();
  return useQuery({
    queryKey: ['library', 'month', month],
    queryFn: () => library.getMonthTotals(month),
    placeholderData: keepPreviousData,
  });
}

/** Newest first. Both dates are inclusive. */
export function useRuns(fromDate: string, toDate: string): UseQueryResult<Run[]> {
  const {library} = useAccount();
  return useQuery({
    queryKey: ['library', 'runs', fromDate, toDate],
    queryFn: () => library.listRuns(fromDate, toDate),
  });
}

export function useLastRun(): UseQueryResult<LastRun | null> {
  const {library} = useAccount();
  return useQuery({queryKey: ['library', 'lastRun'], queryFn: () => library.getLastRun()});
}

/** The data is null once the run is deleted. */
export function useRunSummary(runId: string): UseQueryResult<RunSummary | null> {
  const {library} = useAccount();
  const units = useUnits();
  return useQuery({
    queryKey: ['library', 'summary', runId, units],
    queryFn: () => library.getRunSummary(runId, units),
  });
}

export function useUpdateTitle(runId: string): UseMutationResult<void, Error, string> {
  const {library} = useAccount();
  return useMutation({mutationFn: title => library.updateTitle(runId, title)});
}

export function useUpdateNotes(runId: string): UseMutationResult<void, Error, string> {
  const {library} = useAccount();
  return useMutation({mutationFn: notes => library.updateNotes(runId, notes)});
}

/** The variable is the distance in metres. */
export function useCorrectTreadmillDistance(runId: string): UseMutationResult<void, Error, number> {
  const {library} = useAccount();
  return useMutation({mutationFn: distanceM => library.correctTreadmillDistance(runId, distanceM)});
}

export function useDeleteRun(runId: string): UseMutationResult<void, Error, void> {
  const {library} = useAccount();
  return useMutation({mutationFn: () => library.deleteRun(runId)});
}

export function useExportRun(
  runId: string,
): UseMutationResult<'shared' | 'cancelled', Error, ExportFormat> {
  const {library} = useAccount();
  const {fileDialogs} = useServices();
  return useMutation({
    async mutationFn(format) {
      const {path, mimeType} = await library.createExportFile(runId, format);
      return fileDialogs.shareFile(path, mimeType);
    },
  });
}
