import type {ReactElement} from 'react';
import {type Message, Notice} from '../../components/Notice';
import {BackupError, type BackupFailure, MAX_BACKUP_SIZE_GB} from '../../tasks/backup/backupError';

const MESSAGES: Record<BackupFailure, Required<Message>> = {
  foreign: {
    title: 'That isn’t an Instep backup',
    detail: 'Choose a file that you saved with “Save a backup”.',
  },
  damaged: {
    title: 'That backup is incomplete or damaged',
    detail: 'Copy it again from where you saved it.',
  },
  newerVersion: {
    title: 'That backup needs a newer Instep',
    detail: 'Update the app, then try again.',
  },
  tooLarge: {
    title: 'That file is too large',
    detail: `A backup can be up to ${MAX_BACKUP_SIZE_GB} GB.`,
  },
  storageFull: {title: 'Your phone’s storage is full', detail: 'Free some space, then try again.'},
  ioFailed: {title: 'We couldn’t use the file', detail: 'Please try again.'},
  runInProgress: {title: 'You’re on a run', detail: 'Finish it first, then try again.'},
};

export function BackupErrorNotice({error}: {error: Error | null}): ReactElement | null {
  if (error === null) {
    return null;
  }
  const {title, detail} = MESSAGES[error instanceof BackupError ? error.reason : 'ioFailed'];
  return <Notice title={title} detail={`${detail} Your runs are unchanged.`} />;
}
