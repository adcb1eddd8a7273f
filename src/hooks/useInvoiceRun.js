import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {getLatestRun, getRunPreview, runInvoicing} from '~api/invoices';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';

const LATEST_RUN_KEY = ['invoices', 'latestRun'];
const POLL_INTERVAL_MS = 500;

export const useRunPreview = () =>
  useApiQuery({
    queryKey: ['invoices', 'runPreview'],
    queryFn: getRunPreview,
    staleTime: 0,
  });

/**
 * Starts and follows an on-demand run. Returns `{startRun(body), progress, result, isInterrupted, lastRunAt}`.
 * `draftCount` is the size of the run until the server has reported its progress.
 */
export function useInvoiceRun(draftCount) {
  const queryClient = useQueryClient();
  const mutation = useApiMutation(runInvoicing, ['invoices', 'crm']);
  const [outcome, setOutcome] = useState({});
  const run = useApiQuery({
    queryKey: LATEST_RUN_KEY,
    queryFn: getLatestRun,
    staleTime: 0,
    refetchInterval: ({state}) =>
      mutation.isPending || state.data?.run?.isRunning
        ? POLL_INTERVAL_MS
        : false,
  }).data?.run;

  const startRun = body => {
    setOutcome({});
    mutation.submit(body, {
      onSuccess: ({issuedCount, skipped}) =>
        setOutcome({result: {issuedCount, heldCount: skipped.length}}),
      // A long run outlasts the request timeout; polling then reports its result.
      onError: () => {
        const isPolled = Boolean(
          queryClient.getQueryData(LATEST_RUN_KEY)?.run?.isRunning,
        );
        setOutcome({isPolled});
        return isPolled;
      },
    });
  };

  const initialProgress = mutation.isPending
    ? {issuedCount: 0, heldCount: 0, draftCount}
    : null;
  const result = outcome.isPolled && run?.isFinished ? run : outcome.result;
  return {
    startRun,
    result,
    progress: run?.isRunning ? run : initialProgress,
    isInterrupted: Boolean(run && !run.isFinished && !run.isRunning && !result),
    lastRunAt: run?.updatedAt,
  };
}
