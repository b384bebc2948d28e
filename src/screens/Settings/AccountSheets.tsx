import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {AccountErrorNotice} from '../../components/profile/AccountErrorNotice';
import {SwitchRow} from '../../components/SwitchRow';
import {useAccount} from '../../contexts/account';
import {useSession} from '../../contexts/session';
import {useDeleteAccount} from '../../hooks/account';
import {useIsOnline} from '../../hooks/useIsOnline';

interface AccountSheetProps {
  onClose: () => void;
  onBackUp: () => void;
}

export function SignOutSheet({onClose}: Pick<AccountSheetProps, 'onClose'>): ReactElement {
  const session = useSession();
  const {email} = useAccount();
  const isOnline = useIsOnline();
  const signOut = useMutation({mutationFn: () => session.signOut()});
  return (
    <ConfirmSheet
      title="Sign out?"
      message={`Your runs stay on this phone, and come back when you sign in as ${email}.`}
      confirmLabel="Sign out"
      isDestructive={false}
      isBusy={signOut.isPending}
      onConfirm={signOut.mutate}
      onCancel={onClose}>
      {!isOnline && (
        <Notice
          tone="fair"
          title="You’re offline"
          detail="You’ll need a connection to sign in again."
        />
      )}
    </ConfirmSheet>
  );
}

export function DeleteDataSheet({onClose, onBackUp}: AccountSheetProps): ReactElement {
  const session = useSession();
  const deleteAllData = useMutation({mutationFn: () => session.deleteAllData()});
  return (
    <ConfirmSheet
      title="Delete all data?"
      message="This erases every run, your profile, your paired devices and your settings from this phone. It can’t be undone. Your account stays."
      confirmLabel="Delete all data"
      isBusy={deleteAllData.isPending}
      onConfirm={deleteAllData.mutate}
      onCancel={onClose}>
      <Button label="Back up first" variant="secondary" onPress={onBackUp} />
    </ConfirmSheet>
  );
}

export function DeleteAccountSheet({onClose, onBackUp}: AccountSheetProps): ReactElement {
  const {email} = useAccount();
  const isOnline = useIsOnline();
  const deleteAccount = useDeleteAccount();
  const [includesLocalData, setIncludesLocalData] = useState(false);
  return (
    <ConfirmSheet
      title="Delete account?"
      message={`This removes ${email} and its photo from our server, and signs you out. It can’t be undone.`}
      confirmLabel="Delete account"
      isBusy={deleteAccount.isPending}
      isConfirmDisabled={!isOnline}
      onConfirm={() => deleteAccount.mutate({includesLocalData})}
      onCancel={onClose}>
      <SwitchRow
        title="Also erase my runs"
        detail={
          includesLocalData
            ? 'Every run on this phone is erased too.'
            : 'They stay on this phone, for when you sign in with this email again.'
        }
        isOn={includesLocalData}
        onChange={setIncludesLocalData}
      />
      {includesLocalData && <Button label="Back up first" variant="secondary" onPress={onBackUp} />}
      {isOnline ? (
        <AccountErrorNotice error={deleteAccount.error} onLeave={onClose} />
      ) : (
        <Notice
          tone="fair"
          title="You’re offline"
          detail="Deleting your account needs a connection."
        />
      )}
    </ConfirmSheet>
  );
}
