import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {classifyApiError} from '../../api/apiFailure';
import {useAccount} from '../../contexts/account';
import {useSendCode} from '../../hooks/account';
import type {RootNavigation} from '../../navigation/routes';
import {ApiErrorNotice} from '../ApiErrorNotice';
import {Button} from '../Button';

interface AccountErrorNoticeProps {
  error: Error | null;
  /** Called just before the code screen opens. */
  onLeave: () => void;
}

/** A failed account action. When the token was refused, it offers to sign in again. */
export function AccountErrorNotice({error, onLeave}: AccountErrorNoticeProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const {email} = useAccount();
  const sendCode = useSendCode();

  function openCodeScreen(): void {
    onLeave();
    navigation.navigate('VerifyCode', {email});
  }

  return (
    <>
      <ApiErrorNotice error={error && (sendCode.error ?? error)} />
      {classifyApiError(error).kind === 'invalidToken' && (
        <Button
          label="Email me a sign-in code"
          isBusy={sendCode.isPending}
          onPress={() => sendCode.mutate(email, {onSuccess: openCodeScreen})}
        />
      )}
    </>
  );
}
