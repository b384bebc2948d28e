import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useAccount} from '../contexts/account';
import {useServices} from '../contexts/services';
import {readTimestamp} from '../services/clock';
import type {RestoreResult} from '../tasks/backup/restoreBackup';

/** Creates a backup and opens the share sheet. Only a shared backup updates `lastBackupAt`. */
export function useShareBackup(): UseMutationResult<'shared' | 'cancelled', Error, void> {
  const account = useAccount();
  const {clock, fileDialogs} = useServices();
  return useMutation({
    async mutationFn() {
      const {path, mimeType} = await account.library.createBackupFile();
      const outcome = await fileDialogs.shareFile(path, mimeType);
      if (outcome === 'shared') {
        await account.updateSettings({lastBackupAt: readTimestamp(clock)});
      }
      return outcome;
    },
  });
}

/**
 * Opens the file picker and restores the choice; the data is null when the runner cancels.
 * `progressPct` is null while the file is being picked, copied and checked.
 */
export function useRestoreBackup(): {
  mutation: UseMutationResult<RestoreResult | null, Error, void>;
  progressPct: number | null;
} {
  const {library} = useAccount();
  const {fileDialogs} = useServices();
  const [progressPct, setProgressPct] = useState<number | null>(null);
  const mutation = useMutation({
    async mutationFn() {
      setProgressPct(null);
      const file = await fileDialogs.pickFile();
      return file && library.restoreBackup(file, setProgressPct);
    },
  });
  return {mutation, progressPct};
}
