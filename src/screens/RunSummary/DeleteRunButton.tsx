import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useUnits} from '../../contexts/account';
import type {Run} from '../../domain/model/run';
import {formatDistanceWithUnit} from '../../domain/units/format';
import {useDeleteRun} from '../../hooks/runs';

const DELETION_ERROR = {
  title: 'We couldn’t delete this run',
  detail: 'It’s still here. Please try again.',
};

export function DeleteRunButton({run, onDeleted}: {run: Run; onDeleted: () => void}): ReactElement {
  const units = useUnits();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteRun = useDeleteRun(run.id);
  return (
    <>
      <Button label="Delete run" variant="dangerLink" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this run?"
          message={`“${run.title}” (${formatDistanceWithUnit(run.distanceM, units, 2)}) and its splits will be gone for good. Your training load and Running Health will update.`}
          confirmLabel="Delete"
          cancelLabel="Keep run"
          isBusy={deleteRun.isPending}
          error={deleteRun.isError ? DELETION_ERROR : null}
          onConfirm={() =>
            // The refetch may unmount this component first, which would drop a callback given to `mutate`.
            deleteRun.mutateAsync().then(onDeleted, () => {})
          }
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
